import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectProducts} from '../../store/api/productSelectors';
import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

const MAX_SUGGESTION_COUNT = 3;

/** A query names a product with a part of its name, or with all of it among other words. */
const findNamedProducts = (products, query) => {
  const getName = product => normalizeSearchText(product.name);
  const matches = filterBySearchQuery(products, query, getName);
  const paddedQuery = ` ${normalizeSearchText(query)} `;
  return matches.length > 0
    ? matches
    : products.filter(product => paddedQuery.includes(` ${getName(product)} `));
};

/** The unselected products that `query` names, the shortest name first. */
export const useProductSuggestions = (query, selectedIds) => {
  const products = useSelector(selectProducts);

  return useMemo(() => {
    if (query === '') {
      return [];
    }
    return findNamedProducts(products, query)
      .filter(({id}) => !selectedIds.includes(id))
      .sort((a, b) => a.name.length - b.name.length)
      .slice(0, MAX_SUGGESTION_COUNT);
  }, [products, query, selectedIds]);
};
