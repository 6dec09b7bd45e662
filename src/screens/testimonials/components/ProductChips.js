import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../../../components/Chip';
import {SPACE} from '../../../constants/tokens';
import ProductThumbnail from './ProductThumbnail';

/**
 * `selection` comes from useToggledIds. `pinnedProduct` moves to the start, so
 * that a product that was selected elsewhere is in view.
 */
const ProductChips = ({products, pinnedProduct, selection}) => {
  const {t} = useTranslation();
  const orderedProducts = useMemo(
    () =>
      pinnedProduct
        ? [pinnedProduct, ...products.filter(({id}) => id !== pinnedProduct.id)]
        : products,
    [products, pinnedProduct],
  );

  const renderItem = ({item: product}) => {
    const isSelected = selection.ids.includes(product.id);
    return (
      <View style={styles.cell}>
        <Chip
          label={product.name}
          leading={
            <ProductThumbnail product={product} size={28} corner="pill" />
          }
          trailingIcon={isSelected ? 'check' : undefined}
          isSelected={isSelected}
          onPress={() => selection.toggleId(product.id)}
        />
      </View>
    );
  };

  return (
    <FlashList
      key={pinnedProduct?.id}
      testID="product-chips"
      horizontal
      data={orderedProducts}
      keyExtractor={product => product.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <Chip
          label={t('testimonials.allProducts')}
          isSelected={selection.ids.length === 0}
          onPress={selection.clearIds}
        />
      }
      ListHeaderComponentStyle={styles.cell}
      maintainVisibleContentPosition={{disabled: true}}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    />
  );
};

const styles = StyleSheet.create({
  chips: {paddingHorizontal: SPACE.md},
  cell: {paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md},
});

export default ProductChips;
