import {useConfig} from '../../../../context/RuntimeContext';
import {resolveMediaUrl} from '../../../../utils/urls';
import CardBox from './CardBox';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';

const OPAQUE_CORNER_RATIO = 0.08;

// An image that the server has not measured is fitted whole into a square.
const UNMEASURED_GEOMETRY = {
  width: 1,
  height: 1,
  isOpaque: false,
  contentBox: {left: 0, top: 0, width: 1, height: 1},
};

/**
 * A product's image, as large as fits `maxWidth` × `maxHeight`. Only its content
 * takes up space: transparent margins and soft shadows overflow the box.
 *
 * @param {{url: string, geometry: import('../../../../services/api/types').ImageGeometry}} props
 */
const ProductImage = ({url, geometry, maxWidth, maxHeight, leafColor}) => {
  const uri = resolveMediaUrl(useConfig().apiUrl, url);
  const {width, height, isOpaque, contentBox} = geometry ?? UNMEASURED_GEOMETRY;
  const scale = Math.min(
    maxWidth / contentBox.width,
    maxHeight / contentBox.height,
  );

  return (
    <CardBox
      style={{
        width: contentBox.width * scale,
        height: contentBox.height * scale,
      }}>
      <CardImage
        key={uri}
        source={{uri}}
        resizeMode="contain"
        bounds={{
          left: -contentBox.left * scale,
          top: -contentBox.top * scale,
          width: width * scale,
          height: height * scale,
          borderRadius: isOpaque ? maxWidth * OPAQUE_CORNER_RATIO : 0,
        }}
        fallback={<CardLeaf size={maxWidth / 2} fill={leafColor} />}
      />
    </CardBox>
  );
};

export default ProductImage;
