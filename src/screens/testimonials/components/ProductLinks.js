import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import MenuGroup from '../../../components/MenuGroup';
import MenuRow from '../../../components/MenuRow';
import RemoteImage from '../../../components/RemoteImage';
import {ROUTES} from '../../../constants/routes';
import {CORNER, FIXED_COLORS, SPACE} from '../../../constants/tokens';
import {useProducts} from '../../../hooks/useProducts';

const ProductLinks = ({productIds}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const products = useProducts().findProducts(productIds);

  if (products.length === 0) {
    return null;
  }
  return (
    <MenuGroup>
      {products.map(({id, name, thumbnailUrl, shopPath}) => (
        <MenuRow
          key={id}
          leading={<RemoteImage url={thumbnailUrl} style={styles.thumbnail} />}
          label={name}
          value={t('testimonials.viewInShop')}
          onPress={() =>
            navigation.popTo(ROUTES.tabs, {
              screen: ROUTES.shop,
              params: {shopPath},
            })
          }
        />
      ))}
    </MenuGroup>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    marginLeft: -SPACE.sm,
    marginVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: FIXED_COLORS.productBackground,
  },
});

export default ProductLinks;
