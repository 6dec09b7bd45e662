import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {CONTENT_WIDTH, MARGIN} from '../cardTokens';
import CardBox from '../parts/CardBox';
import CardBrand from '../parts/CardBrand';
import CardText from '../text/CardText';
import MemberFooter from './MemberFooter';
import PortraitHeader from './PortraitHeader';
import ProductShelf from './ProductShelf';

const SQUARE_TITLE = {left: MARGIN, top: 204, width: 460};
const PORTRAIT_TITLE = {
  left: MARGIN,
  top: 345,
  width: CONTENT_WIDTH,
  height: 156,
};

const SquareLayout = ({onlyProduct}) => {
  const {card, t} = useCard();
  return (
    <>
      <ProductShelf />
      <CardBrand
        top={56}
        justifyContent={card.products.length === 2 ? 'center' : 'flex-start'}
      />
      {onlyProduct && (
        <CardBox frame={SQUARE_TITLE} style={styles.squareTitle}>
          <CardText
            text={t('card.productOverline')}
            variant="overline"
            width={SQUARE_TITLE.width}
          />
          <CardText
            text={onlyProduct.name}
            variant="headline"
            fontSize={104}
            lineHeight={110}
            width={SQUARE_TITLE.width}
            maxHeight={236}
          />
        </CardBox>
      )}
      <MemberFooter headline={onlyProduct ? null : t('card.productHeadline')} />
    </>
  );
};

const PortraitLayout = ({onlyProduct}) => {
  const {card, t} = useCard();
  return (
    <>
      <PortraitHeader hasBand={card.style === 'light'} />
      <CardBox frame={PORTRAIT_TITLE} style={styles.portraitTitle}>
        <CardText
          text={onlyProduct?.name ?? t('card.productHeadline')}
          hasAccent={!onlyProduct}
          variant="headline"
          isCentered
          fontSize={120}
          lineHeight={130}
          width={PORTRAIT_TITLE.width}
          maxHeight={PORTRAIT_TITLE.height}
        />
      </CardBox>
      <ProductShelf />
      <MemberFooter />
    </>
  );
};

const ProductCard = () => {
  const {format, products} = useCard().card;
  const Layout = format === 'square' ? SquareLayout : PortraitLayout;
  return <Layout onlyProduct={products.length === 1 ? products[0] : null} />;
};

const styles = StyleSheet.create({
  squareTitle: {gap: 16},
  portraitTitle: {justifyContent: 'center'},
});

export default ProductCard;
