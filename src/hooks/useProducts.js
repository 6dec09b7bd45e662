import {useMemo} from 'react';
import {useContentList} from './useContentList';

/** The product list of `useContentList`, with a lookup by IDs. */
export const useProducts = () => {
  const list = useContentList({resource: 'products'});

  /**
   * Keeps the order of `productIds`, and omits those that no longer exist.
   *
   * @type {(productIds: string[]) => import('../services/api/types').Product[]}
   */
  const findProducts = useMemo(() => {
    const productsById = new Map(
      list.items.map(product => [product.id, product]),
    );
    return productIds => productIds.flatMap(id => productsById.get(id) ?? []);
  }, [list.items]);

  return {...list, findProducts};
};
