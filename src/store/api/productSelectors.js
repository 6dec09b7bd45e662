import {createSelector} from '@reduxjs/toolkit';
import {selectLanguage} from '../settingsSlice';
import {selectCachedItems} from './listCacheSlice';

export const PRODUCTS_QUERY = {resource: 'products'};

const NO_PRODUCTS = [];

/** @returns {import('../../services/api/types').Product[]} With the archived ones. */
export const selectProducts = state =>
  selectCachedItems(state, PRODUCTS_QUERY) ?? NO_PRODUCTS;

/** The products that are not archived, in the alphabetical order of the app's language. */
export const selectAvailableProducts = createSelector(
  [selectProducts, selectLanguage],
  (products, lang) => {
    const collator = new Intl.Collator(lang, {numeric: true});
    return products
      .filter(product => !product.isArchived)
      .sort((a, b) => collator.compare(a.name, b.name));
  },
);

/**
 * Returns a function that finds products by their IDs, archived ones too. It
 * keeps the order of the IDs, and omits those that no longer exist.
 */
export const selectProductFinder = createSelector(
  [selectProducts],
  products => {
    const productsById = new Map(
      products.map(product => [product.id, product]),
    );
    return productIds => productIds.flatMap(id => productsById.get(id) ?? []);
  },
);
