import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ContentList from '../../components/list/ContentList';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import SearchField from '../../components/SearchField';
import {ROUTES} from '../../constants/routes';
import {SPACE} from '../../constants/tokens';
import {useProducts} from '../../hooks/useProducts';
import {useSearch} from '../../hooks/useSearch';
import {useToggledIds} from '../../hooks/useToggledIds';
import ProductChips from './components/ProductChips';
import TestimonialCard from './components/TestimonialCard';
import TestimonialDisclaimer from './components/TestimonialDisclaimer';
import TestimonialsEmptyState from './components/TestimonialsEmptyState';
import {useTestimonialList} from './useTestimonialList';

const TestimonialsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const search = useSearch();
  const selection = useToggledIds();
  const products = useProducts();
  const testimonials = useTestimonialList({
    searchQuery: search.query,
    productIds: selection.ids,
  });
  const list = {
    ...testimonials,
    refresh: () => Promise.all([testimonials.refresh(), products.refresh()]),
  };

  const openTestimonial = useCallback(
    testimonial => navigation.navigate(ROUTES.testimonial, {testimonial}),
    [navigation],
  );

  return (
    <View style={styles.screen}>
      <ListOfflineBanner list={list} />
      <SearchField
        label={t('testimonials.search')}
        search={search}
        style={styles.searchField}
      />
      <ProductChips products={products.items} selection={selection} />
      <ContentList
        list={list}
        renderItem={({item, index}) => (
          <TestimonialCard
            testimonial={item}
            isLead={index === 0}
            findProducts={products.findProducts}
            onOpen={openTestimonial}
          />
        )}
        ListHeaderComponent={TestimonialDisclaimer}
        ListHeaderComponentStyle={styles.disclaimer}
        emptyState={
          <TestimonialsEmptyState
            list={list}
            search={search}
            selection={selection}
          />
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, paddingTop: SPACE.xs},
  searchField: {marginHorizontal: SPACE.lg},
  disclaimer: {paddingBottom: SPACE.md},
});

export default TestimonialsScreen;
