import {CARD_WIDTH, MARGIN} from '../cardTokens';
import CardBox from '../parts/CardBox';
import CardLeaf from '../parts/CardLeaf';
import CardRule from '../parts/CardRule';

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
