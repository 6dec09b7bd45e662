import {StyleSheet} from 'react-native';
import {buildArchStyle} from '../../../utils/buildArchStyle';
import CardBox from './CardBox';
import {useCard} from './CardContext';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';
import CardText from './CardText';
import {CARD_WIDTH, CONTENT_WIDTH, MARGIN} from './cardTokens';

// Packshots share a baseline at y 730 of 800.
const BASELINE_RATIO = 730 / 800;

// `overlap` is how far a product's baseline lies below the top of the base.
const LAYOUTS = {
  square: {
    panel: {left: 0, top: 0, width: CARD_WIDTH, height: 630},
    baseHeight: 112,
    pitch: 310,
    single: {
      centerX: 780,
      archWidth: 456,
      archHeight: 450,
      imageSize: 560,
      overlap: 54,
    },
    grouped: {archWidth: 282, archHeight: 340, imageSize: 390, overlap: 26},
    featured: {archHeight: 390, imageSize: 450},
  },
  portrait: {
    panel: {left: MARGIN, top: 520, ...buildArchStyle(CONTENT_WIDTH, 760, 24)},
    baseHeight: 130,
    pitch: 292,
    single: {
      centerX: CONTENT_WIDTH / 2,
      archWidth: 560,
      archHeight: 540,
      imageSize: 680,
      overlap: 54,
    },
    grouped: {archWidth: 264, archHeight: 340, imageSize: 390, overlap: 26},
    featured: {archHeight: 490, imageSize: 520},
  },
};

/** From left to right. The first of three products is featured in the middle. */
const buildSlots = (products, layout) => {
  if (products.length === 1) {
    return [{product: products[0], ...layout.single}];
  }
  const [first, second, third] = products;
  return (third ? [second, first, third] : products).map((product, index) => ({
    product,
    centerX:
      layout.panel.width / 2 +
      (index - (products.length - 1) / 2) * layout.pitch,
    ...layout.grouped,
    ...(third && product === first && layout.featured),
  }));
};

const Packshot = ({product, centerX, imageSize, overlap, baseTop}) => (
  <CardBox
    frame={{
      left: centerX - imageSize / 2,
      top: baseTop + overlap - imageSize * BASELINE_RATIO,
      width: imageSize,
      height: imageSize,
    }}>
    <CardImage
      key={product.imageUri}
      source={{uri: product.imageUri}}
      resizeMode="contain"
      fallback={<CardLeaf size={imageSize / 3} />}
    />
  </CardBox>
);

/** Up to three products, each in an arch, standing on a base. */
const ProductShelf = () => {
  const {card} = useCard();
  const layout = LAYOUTS[card.format];
  const {panel, baseHeight} = layout;
  const slots = buildSlots(card.products, layout);

  return (
    <CardBox fill="panel" frame={panel} style={styles.panel}>
      <CardBox
        fill="base"
        frame={{left: 0, right: 0, bottom: 0, height: baseHeight}}
      />
      {slots.map(({product, centerX, archWidth, archHeight, overlap}) => (
        <CardBox
          key={product.id}
          frame={{left: centerX - archWidth / 2, bottom: 0, width: archWidth}}>
          <CardBox
            fill="arch"
            style={buildArchStyle(archWidth, archHeight, 0)}
          />
          <CardBox
            style={[styles.label, {height: baseHeight, paddingTop: overlap}]}>
            {slots.length > 1 && (
              <CardText
                text={product.name}
                variant="label"
                isCentered
                width={archWidth}
                maxHeight={68}
              />
            )}
          </CardBox>
        </CardBox>
      ))}
      {slots.map(slot => (
        <Packshot
          key={slot.product.id}
          {...slot}
          baseTop={panel.height - baseHeight}
        />
      ))}
    </CardBox>
  );
};

const styles = StyleSheet.create({
  panel: {overflow: 'hidden'},
  label: {justifyContent: 'center'},
});

export default ProductShelf;
