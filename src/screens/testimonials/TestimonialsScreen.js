import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import ContentList from '../../components/list/ContentList';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import SearchField from '../../components/SearchField';
import {ROUTES} from '../../constants/routes';
import {SPACE} from '../../constants/tokens';
import {useProducts} from '../../hooks/useProducts';
import {useSearch} from '../../hooks/useSearch';
import {useToggledIds} from '../../hooks/useToggledIds';
import ProductChips from './components/ProductChips';
import ProductSuggestion from './components/ProductSuggestion';
import ProductSuggestionState from './components/ProductSuggestionState';
import TestimonialCard from './components/TestimonialCard';
import TestimonialDisclaimer from './components/TestimonialDisclaimer';
import TestimonialsEmptyState from './components/TestimonialsEmptyState';
import {useProductSuggestions} from './useProductSuggestions';
import {useTestimonialList} from './useTestimonialList';

const TestimonialsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const selection = useToggledIds();
  const [pinnedProduct, setPinnedProduct] = useState(null);
  const products = useProducts();
  const testimonials = useTestimonialList({
    searchQuery: search.query,
    productIds: selection.ids,
  });
  const list = {
    ...testimonials,
    refresh: () => Promise.all([testimonials.refresh(), products.refresh()]),
  };
  const suggestions = useProductSuggestions(search.query, selection.ids);
  const isSuggestionOnly =
    suggestions.length === 1 &&
    list.items.length === 0 &&
    !list.isLoading &&
    !list.failureCause;

  const openTestimonial = useCallback(
    testimonial =>
      navigation.navigate(ROUTES.testimonial, {testimonial, listKey: list.key}),
    [navigation, list.key],
  );

  const selectSuggestion = product => {
    selection.clearIds();
    selection.toggleId(product.id);
    setPinnedProduct(product);
    search.clearText();
    Keyboard.dismiss();
  };

  return (
    <View style={styles.screen}>
      <ListOfflineBanner list={list} />
      <SearchField
        label={t('testimonials.search')}
        search={search}
        style={styles.searchField}
      />
      <ProductChips
        products={products.items}
        pinnedProduct={pinnedProduct}
        selection={selection}
      />
      <ContentList
        list={list}
        renderItem={({item, index}) => (
          <TestimonialCard
            testimonial={item}
            isLead={index === 0 && !search.query}
            findProducts={products.findProducts}
            onOpen={openTestimonial}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSuggestionOnly &&
              suggestions.map(product => (
                <ProductSuggestion
                  key={product.id}
                  product={product}
                  onSelect={selectSuggestion}
                />
              ))}
            <TestimonialDisclaimer />
          </View>
        }
        emptyState={
          isSuggestionOnly ? (
            <ProductSuggestionState
              product={suggestions[0]}
              onSelect={selectSuggestion}
            />
          ) : (
            <TestimonialsEmptyState
              list={list}
              search={search}
              selection={selection}
            />
          )
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, paddingTop: SPACE.xs},
  searchField: {marginHorizontal: SPACE.lg},
  header: {gap: SPACE.md, paddingBottom: SPACE.md},
});

export default TestimonialsScreen;
