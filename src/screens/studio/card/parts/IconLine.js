import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import CardText from '../text/CardText';
import CardBox from './CardBox';

const ICON_GAP = 14;

/** An icon and a CardText, together at most `width` wide. */
const IconLine = ({icon, iconSize, width, minHeight, ...textProps}) => {
  const {colors, scale} = useCard();
  return (
    <CardBox style={[styles.line, {minHeight}]}>
      <MaterialDesignIcons
        name={icon}
        size={iconSize * scale}
        color={colors.accent}
      />
      <CardText width={width - iconSize - ICON_GAP} {...textProps} />
    </CardBox>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: ICON_GAP},
});

export default IconLine;
