import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {selectLanguage} from '../../store/settingsSlice';
import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

const filterByProducts = (testimonials, productIds) =>
  productIds.length === 0
    ? testimonials
    : testimonials.filter(testimonial =>
        testimonial.productIds.some(id => productIds.includes(id)),
      );

export const useTestimonialList = ({searchQuery, productIds}) => {
  const lang = useSelector(selectLanguage);

  const filterCachedItems = useCallback(
    testimonials =>
      filterBySearchQuery(
        filterByProducts(testimonials, productIds),
        searchQuery,
        ({text}) => normalizeSearchText(text),
      ),
    [searchQuery, productIds],
  );

  return useContentList(
    {
      resource: 'testimonials',
      lang,
      q: searchQuery || undefined,
      productIds: productIds.join(',') || undefined,
    },
    {filterCachedItems},
  );
};
