import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import MenuGroup from '../../../components/MenuGroup';
import MenuRow from '../../../components/MenuRow';
import {ROUTES} from '../../../constants/routes';
import {SPACE} from '../../../constants/tokens';
import {selectProductFinder} from '../../../store/api/productSelectors';
import ProductTags from './ProductTags';
import ProductThumbnail from './ProductThumbnail';

/** Links each product to the Shop. An archived product is only named. */
const ProductLinks = ({productIds}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const findProducts = useSelector(selectProductFinder);
  const products = findProducts(productIds);
  const availableProducts = products.filter(product => !product.isArchived);
  const archivedProducts = products.filter(product => product.isArchived);

  const openInShop = ({shopPath}) =>
    navigation.popTo(ROUTES.tabs, {screen: ROUTES.shop, params: {shopPath}});

  return (
    <>
      {availableProducts.length > 0 && (
        <MenuGroup>
          {availableProducts.map(product => (
            <MenuRow
              key={product.id}
              leading={
                <ProductThumbnail
                  product={product}
                  size={44}
                  style={styles.thumbnail}
                />
              }
              label={product.name}
              value={t('testimonials.viewInShop')}
              onPress={() => openInShop(product)}
            />
          ))}
        </MenuGroup>
      )}
      {archivedProducts.length > 0 && (
        <ProductTags products={archivedProducts} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {marginLeft: -SPACE.sm, marginVertical: SPACE.sm},
});

export default ProductLinks;
