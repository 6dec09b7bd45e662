import IconBadge from '../../../components/IconBadge';
import RemoteImage from '../../../components/RemoteImage';
import {CORNER} from '../../../constants/tokens';

const TopicCover = ({url, size}) =>
  url ? (
    <RemoteImage
      url={url}
      style={{width: size, height: size, borderRadius: CORNER.pill}}
    />
  ) : (
    <IconBadge name="newspaper-variant-outline" size={size} />
  );

export default TopicCover;
