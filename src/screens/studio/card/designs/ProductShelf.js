import {StyleSheet} from 'react-native';
import {buildArchStyle} from '../../../../utils/buildArchStyle';
import {useCard} from '../CardContext';
import CardBox from '../parts/CardBox';
import ProductImage from '../parts/ProductImage';
import CardText from '../text/CardText';
import {SHELF_LAYOUTS} from './shelfLayouts';

const ShelfSlot = ({
  product,
  slot: {centerX, arch, image, name},
  layout: {panel, baseHeight, baseline},
}) => {
  const panelBottom = panel.top + panel.height;
  const buildFrame = (width, top, height) => ({
    left: centerX - width / 2,
    top,
    width,
    height,
  });

  return (
    <>
      {arch && (
        <CardBox
          fill="arch"
          frame={buildFrame(arch.width, panelBottom - baseHeight - arch.height)}
          style={buildArchStyle(arch.width, arch.height, 0)}
        />
      )}
      <CardBox
        frame={buildFrame(
          image.maxWidth,
          baseline - image.maxHeight,
          image.maxHeight,
        )}
        style={styles.image}>
        <ProductImage
          url={product.imageUrl}
          geometry={product.imageGeometry}
          {...image}
        />
      </CardBox>
      {name && (
        <CardBox
          frame={buildFrame(name.width, baseline, panelBottom - baseline)}
          style={styles.name}>
          <CardText
            text={product.name}
            variant="label"
            isCentered
            maxHeight={68}
            {...name}
          />
        </CardBox>
      )}
    </>
  );
};

/** Up to three products, standing on a base. */
const ProductShelf = () => {
  const {format, style, products} = useCard().card;
  const layout = SHELF_LAYOUTS[format];

  return (
    <>
      <CardBox
        fill={format === 'portrait' && style === 'dark' ? 'arch' : 'panel'}
        frame={layout.panel}
        style={styles.panel}>
        <CardBox fill="base" style={{height: layout.baseHeight}} />
      </CardBox>
      {products.map((product, index) => (
        <ShelfSlot
          key={product.id}
          product={product}
          slot={layout.slotsByCount[products.length][index]}
          layout={layout}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {justifyContent: 'flex-end', overflow: 'hidden'},
  image: {alignItems: 'center', justifyContent: 'flex-end'},
  name: {justifyContent: 'center'},
});

export default ProductShelf;
