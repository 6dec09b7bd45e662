import {useWindowDimensions} from 'react-native';
import IconBadge from './IconBadge';

// Above this font scale, a row's text needs the badge's width to keep its words whole.
const MAX_FONT_SCALE = 1.5;

/** The decorative badge at the start of a row. */
const RowBadge = ({name}) => {
  const {fontScale} = useWindowDimensions();
  return fontScale > MAX_FONT_SCALE ? null : <IconBadge name={name} />;
};

export default RowBadge;
