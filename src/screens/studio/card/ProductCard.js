import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CardBox from './CardBox';
import CardBrand from './CardBrand';
import {useCard} from './CardContext';
import CardText from './CardText';
import {CONTENT_WIDTH, MARGIN} from './cardTokens';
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

const SquareLayout = ({onlyProduct, detail}) => {
  const {t} = useTranslation();
  return (
    <>
      <ProductShelf />
      <CardBrand top={56} />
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
      <MemberFooter
        headline={onlyProduct ? null : t('card.productHeadline')}
        detail={detail}
      />
    </>
  );
};

const PortraitLayout = ({onlyProduct, detail}) => {
  const {t} = useTranslation();
  const {card} = useCard();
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
      <MemberFooter detail={detail} />
    </>
  );
};

const ProductCard = () => {
  const {t} = useTranslation();
  const {format, products} = useCard().card;
  const Layout = format === 'square' ? SquareLayout : PortraitLayout;
  const [firstProduct] = products;

  return products.length === 1 ? (
    <Layout onlyProduct={firstProduct} detail={t('card.scanToShop')} />
  ) : (
    <Layout
      detail={
        firstProduct && t('card.scanToShopProduct', {name: firstProduct.name})
      }
    />
  );
};

const styles = StyleSheet.create({
  squareTitle: {gap: 16},
  portraitTitle: {justifyContent: 'center'},
});

export default ProductCard;
