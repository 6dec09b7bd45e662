import {StyleSheet, Text} from 'react-native';
import {BRAND_NAME} from '../../../constants/brand';
import {SERIF_FONT} from '../../../constants/tokens';
import CardBox from './CardBox';
import {useCard, useScaledStyle} from './CardContext';
import CardLeaf from './CardLeaf';
import {CONTENT_WIDTH, MARGIN} from './cardTokens';

const CardBrand = ({top, justifyContent}) => {
  const {colors} = useCard();
  const nameStyle = useScaledStyle([styles.name, {color: colors.text}]);
  return (
    <CardBox
      frame={{left: MARGIN, top, width: CONTENT_WIDTH}}
      style={[styles.row, {justifyContent}]}>
      <CardLeaf size={60} />
      <Text allowFontScaling={false} style={nameStyle}>
        {BRAND_NAME}
      </Text>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  name: {
    fontFamily: SERIF_FONT,
    fontSize: 50,
    lineHeight: 60,
    letterSpacing: -1,
  },
});

export default CardBrand;
