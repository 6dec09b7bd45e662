import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectProducts} from '../../store/api/productSelectors';
import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

const MAX_SUGGESTION_COUNT = 3;

/** The unselected products whose name matches `query`, the closest match first. */
export const useProductSuggestions = (query, selectedIds) => {
  const products = useSelector(selectProducts);

  return useMemo(() => {
    if (query === '') {
      return [];
    }
    return filterBySearchQuery(products, query, ({name}) =>
      normalizeSearchText(name),
    )
      .filter(({id}) => !selectedIds.includes(id))
      .sort((a, b) => a.name.length - b.name.length)
      .slice(0, MAX_SUGGESTION_COUNT);
  }, [products, query, selectedIds]);
};
