import {StyleSheet} from 'react-native';
import {BRAND_NAME} from '../../../../constants/brand';
import {CONTENT_WIDTH, MARGIN} from '../cardTokens';
import CardText from '../text/CardText';
import CardBox from './CardBox';
import CardLeaf from './CardLeaf';

const CardBrand = ({top, justifyContent}) => (
  <CardBox
    frame={{left: MARGIN, top, width: CONTENT_WIDTH}}
    style={[styles.row, {justifyContent}]}>
    <CardLeaf size={60} />
    <CardText
      text={BRAND_NAME}
      variant="headline"
      fontSize={50}
      lineHeight={60}
      width={300}
    />
  </CardBox>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
});

export default CardBrand;
