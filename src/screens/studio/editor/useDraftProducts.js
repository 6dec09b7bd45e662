import {useMemo} from 'react';
import {useProducts} from '../../../hooks/useProducts';

const getProductsStatus = (productIds, products, list) => {
  if (products.length === productIds.length) {
    return 'complete';
  }
  if (!list.isKnown) {
    return list.isLoading ? 'loading' : 'notLoaded';
  }
  return products[0]?.id === productIds[0] ? 'unavailable' : 'firstUnavailable';
};

/** Those of `productIds` that are neither deleted nor archived, and why any is missing. */
export const useDraftProducts = productIds => {
  const productList = useProducts();
  const {findProducts} = productList;
  const products = useMemo(
    () => findProducts(productIds).filter(({isArchived}) => !isArchived),
    [findProducts, productIds],
  );
  return {
    productList,
    products,
    productsStatus: getProductsStatus(productIds, products, productList),
  };
};
