import {View} from 'react-native';
import {useCard, useScaledStyle} from '../CardContext';

/**
 * A View measured in exported pixels. `frame` positions it absolutely, and
 * `fill` and `stroke` are keys of the card's palette.
 */
const CardBox = ({frame, fill, stroke, style, children}) => {
  const {colors} = useCard();
  const scaledStyle = useScaledStyle([
    frame && {position: 'absolute', ...frame},
    {backgroundColor: colors[fill], borderColor: colors[stroke]},
    style,
  ]);
  return <View style={scaledStyle}>{children}</View>;
};

export default CardBox;
