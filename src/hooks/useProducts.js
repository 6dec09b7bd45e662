import {useSelector} from 'react-redux';
import {
  PRODUCTS_QUERY,
  selectAvailableProducts,
  selectProductFinder,
} from '../store/api/productSelectors';
import {useContentList} from './useContentList';

/** The list of `useContentList`. `items` omits archived products, and `findProducts` finds them. */
export const useProducts = () => ({
  ...useContentList(PRODUCTS_QUERY),
  items: useSelector(selectAvailableProducts),
  findProducts: useSelector(selectProductFinder),
});
