import {StyleSheet} from 'react-native';
import {FIXED_COLORS} from '../../../../constants/tokens';
import {useCard} from '../CardContext';
import {
  buildCircleStyle,
  CARD_PALETTES,
  CONTENT_WIDTH,
  MARGIN,
} from '../cardTokens';
import CardBox from '../parts/CardBox';
import ProductImage from '../parts/ProductImage';
import CardText from '../text/CardText';

const NAME_GAP = 16;
const ROW_GAP = 24;
// A square of this fraction of the diameter lies inside the disc.
const IMAGE_RATIO = 0.7;

const NamedDisc = ({product, size, width}) => (
  <CardBox style={styles.namedDisc}>
    <CardBox style={[buildCircleStyle(size), styles.disc]}>
      <ProductImage
        url={product.thumbnailUrl}
        geometry={product.imageGeometry}
        maxWidth={size * IMAGE_RATIO}
        maxHeight={size * IMAGE_RATIO}
        leafColor={CARD_PALETTES.light.accent}
      />
    </CardBox>
    <CardText
      text={product.name}
      variant="label"
      width={width - size - NAME_GAP}
      maxHeight={66}
    />
  </CardBox>
);

/** The optional products of a square invitation or business card, at the bottom of `frame`. */
export const ProductColumn = frame => (
  <CardBox frame={frame} style={styles.column}>
    {useCard().card.products.map(product => (
      <NamedDisc
        key={product.id}
        product={product}
        size={68}
        width={frame.width}
      />
    ))}
  </CardBox>
);

/** The optional products of a portrait invitation or business card. */
export const ProductRow = ({justifyContent}) => {
  const {products} = useCard().card;
  const width = (CONTENT_WIDTH + ROW_GAP) / products.length - ROW_GAP;
  return (
    <CardBox
      frame={{left: MARGIN, top: 1161, width: CONTENT_WIDTH}}
      style={[
        styles.row,
        {justifyContent},
        products.length > 2 && styles.fullRow,
      ]}>
      {products.map(product => (
        <NamedDisc key={product.id} product={product} size={88} width={width} />
      ))}
    </CardBox>
  );
};

const styles = StyleSheet.create({
  column: {justifyContent: 'flex-end', gap: 8},
  row: {flexDirection: 'row', gap: ROW_GAP},
  fullRow: {justifyContent: 'space-between'},
  namedDisc: {flexDirection: 'row', alignItems: 'center', gap: NAME_GAP},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.productBackground,
  },
});
