import {compareListItems, isInEnglish} from '../../utils/listOrder';
import {MAX_STORED_ITEM_COUNT} from './listQuery';

/**
 * @typedef {object} CachedList
 * @property {object[]} items
 * @property {number} staleCount
 *   How many items at the end the current refresh has not reached yet.
 */

/** Returns those of `staleItems` that can only be on a later page. */
const findItemsAfterPage = (staleItems, {items, nextPageParam}) => {
  if (!nextPageParam) {
    return [];
  }
  if (!nextPageParam.cursor) {
    return staleItems.filter(isInEnglish);
  }
  const lastItem = items.at(-1);
  // The cached order decides among items that were published at the same time.
  return staleItems
    .slice(staleItems.findIndex(({id}) => id === lastItem.id) + 1)
    .filter(item => compareListItems(lastItem, item) <= 0);
};

/**
 * Replaces the part of a cached list that `page` covers, and keeps the items
 * after it. A cached item that the page should hold and does not is dropped.
 *
 * @param {CachedList} cachedList
 * @returns {CachedList}
 */
export const mergePage = ({items, staleCount}, page) => {
  const startIndex = page.isFirst ? 0 : items.length - staleCount;
  const pageIds = new Set(page.items.map(({id}) => id));
  const isOutsidePage = ({id}) => !pageIds.has(id);
  const freshItems = [
    ...items.slice(0, startIndex).filter(isOutsidePage),
    ...page.items,
  ];
  // Without a limit, a very old cache would load everything published since.
  const maxItemCount = Math.max(
    MAX_STORED_ITEM_COUNT,
    items.length,
    freshItems.length,
  );
  const staleItems = findItemsAfterPage(items.slice(startIndex), page)
    .filter(isOutsidePage)
    .slice(0, maxItemCount - freshItems.length);
  return {items: [...freshItems, ...staleItems], staleCount: staleItems.length};
};
