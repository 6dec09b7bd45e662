import {CARD_WIDTH} from '../cardTokens';
import CardBox from '../parts/CardBox';
import CardBrand from '../parts/CardBrand';
import CardSprig from '../parts/CardSprig';

/** The band, the two sprigs and the brand of a portrait product or business card. */
const PortraitHeader = ({hasBand = true}) => (
  <>
    {hasBand && (
      <CardBox
        fill="band"
        frame={{left: 0, top: 0, width: CARD_WIDTH, height: 800}}
      />
    )}
    <CardSprig frame={{left: -20, top: -20, width: 500}} isMirrored />
    <CardSprig frame={{left: 600, top: -20, width: 500}} />
    <CardBrand top={262} justifyContent="center" />
  </>
);

export default PortraitHeader;
