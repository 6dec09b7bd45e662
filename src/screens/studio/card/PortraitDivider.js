import CardBox from './CardBox';
import CardLeaf from './CardLeaf';
import CardRule from './CardRule';
import {CARD_WIDTH, MARGIN} from './cardTokens';

const MARK_SIZE = 44;
const RULE_FRAME = {top: 1791, width: 422};

const PortraitDivider = () => (
  <>
    <CardRule left={MARGIN} {...RULE_FRAME} />
    <CardBox frame={{left: (CARD_WIDTH - MARK_SIZE) / 2, top: 1770}}>
      <CardLeaf size={MARK_SIZE} />
    </CardBox>
    <CardRule right={MARGIN} {...RULE_FRAME} />
  </>
);

export default PortraitDivider;
