import RemoteImage from '../../../components/RemoteImage';
import {CORNER, FIXED_COLORS} from '../../../constants/tokens';

/** `corner` is a key of CORNER. */
const ProductThumbnail = ({product, size, corner = 'md', style}) => (
  <RemoteImage
    url={product.thumbnailUrl}
    resizeMode="contain"
    style={[
      {
        width: size,
        height: size,
        borderRadius: CORNER[corner],
        backgroundColor: FIXED_COLORS.productBackground,
      },
      style,
    ]}
  />
);

export default ProductThumbnail;
