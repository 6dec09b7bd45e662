import LeafMark from '../../../../components/LeafMark';
import {useCard} from '../CardContext';

/** The brand mark, by default in the card's accent color. */
const CardLeaf = ({size, fill}) => {
  const {colors, scale} = useCard();
  return <LeafMark size={size * scale} fill={fill ?? colors.accent} />;
};

export default CardLeaf;
