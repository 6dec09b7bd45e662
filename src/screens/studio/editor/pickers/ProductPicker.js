import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import SearchField from '../../../../components/SearchField';
import {SPACE} from '../../../../constants/tokens';
import {useSearch} from '../../../../hooks/useSearch';
import {useToggledIds} from '../../../../hooks/useToggledIds';
import {MAX_PRODUCT_COUNT} from '../../../../store/studio/studioDraftSlice';
import {
  filterBySearchQuery,
  normalizeSearchText,
} from '../../../../utils/search';
import {useIsLargeText} from '../../useIsLargeText';
import ProductPickerEmptyState from './ProductPickerEmptyState';
import ProductTile from './ProductTile';

/** Selects products from `list` in order, and passes their IDs to `onConfirm`. */
const ProductPicker = ({list, initialProducts, onConfirm}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const isLargeText = useIsLargeText();
  const {ids, toggleId} = useToggledIds(initialProducts.map(({id}) => id));
  // In a long list, the products on the card would be hard to find and remove.
  const orderedProducts = useMemo(
    () => [...new Set([...initialProducts, ...list.items])],
    [initialProducts, list.items],
  );
  const products = useMemo(
    () =>
      filterBySearchQuery(orderedProducts, search.query, ({name}) =>
        normalizeSearchText(name),
      ),
    [orderedProducts, search.query],
  );

  const renderProduct = ({item}) => (
    <ProductTile
      product={item}
      position={ids.indexOf(item.id) + 1}
      isDisabled={ids.length === MAX_PRODUCT_COUNT && !ids.includes(item.id)}
      onPress={() => toggleId(item.id)}
    />
  );

  return (
    <>
      <SearchField
        label={t('studio.picker.search')}
        search={search}
        style={styles.control}
      />
      <View style={styles.results}>
        {products.length === 0 ? (
          <ProductPickerEmptyState list={list} search={search} />
        ) : (
          <FlashList
            // A new query starts at the top.
            key={search.query}
            data={products}
            keyExtractor={({id}) => id}
            renderItem={renderProduct}
            numColumns={isLargeText ? 2 : 3}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grid}
          />
        )}
      </View>
      <Button
        label={
          ids.length > 0
            ? t('studio.picker.confirm', {count: ids.length})
            : t('studio.picker.confirmNone')
        }
        variant={ids.length > 0 ? 'filled' : 'outlined'}
        onPress={() => onConfirm(ids)}
        style={styles.control}
      />
    </>
  );
};

const styles = StyleSheet.create({
  control: {marginHorizontal: SPACE.lg},
  results: {flex: 1, marginTop: SPACE.md, marginBottom: SPACE.sm},
  grid: {paddingHorizontal: SPACE.md},
});

export default ProductPicker;
