import {createSlice, original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {articlesWithdrawn, summariesReceived} from '../articles/articleActions';
import {readListFile} from './listFiles';
import {getListKey} from './listQuery';
import {mergePage} from './mergePage';

/** Unchanged items keep their identity, so they cost no render and no file write. */
const replaceItems = (entry, items) => {
  entry.items = copyWithStructuralSharing(original(entry).items, items);
};

const listEntries = (state, resource) =>
  Object.values(state).filter(entry => entry?.list.resource === resource);

const removeItems = (state, resource, ids) => {
  const isKept = item => !ids.includes(item.id);
  for (const entry of listEntries(state, resource)) {
    const {items, staleCount} = original(entry);
    entry.staleCount = items
      .slice(items.length - staleCount)
      .filter(isKept).length;
    replaceItems(entry, items.filter(isKept));
  }
};

/**
 * The items of every loaded list, by its key: a CachedList with its ListQuery,
 * or null for a list that has neither a file nor a response.
 */
export const listCacheSlice = createSlice({
  name: 'listCache',
  initialState: {},
  reducers: {
    listFileRead: (state, {payload: {list, items}}) => {
      state[getListKey(list)] ??= items && {
        list,
        items,
        staleCount: items.length,
      };
    },
    pageReceived: (state, {payload: {list, ...page}}) => {
      const entry = state[getListKey(list)];
      if (entry) {
        const {items, staleCount} = mergePage(original(entry), page);
        entry.staleCount = staleCount;
        replaceItems(entry, items);
      } else {
        state[getListKey(list)] = {list, items: page.items, staleCount: 0};
      }
    },
    itemsWithdrawn: (state, {payload: {resource, ids}}) =>
      removeItems(state, resource, ids),
    listsDiscarded: (state, {payload: lists}) => {
      lists.forEach(list => delete state[getListKey(list)]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(articlesWithdrawn, (state, {payload: ids}) =>
        removeItems(state, 'newsletters', ids),
      )
      .addCase(summariesReceived, (state, {payload: summaries}) => {
        const summariesById = new Map(summaries.map(item => [item.id, item]));
        for (const entry of listEntries(state, 'newsletters')) {
          replaceItems(
            entry,
            original(entry).items.map(
              item => summariesById.get(item.id) ?? item,
            ),
          );
        }
      }),
  selectors: {
    /** Undefined until the file is read, and null when there is none. */
    selectCachedItems: (state, list) => {
      const entry = state[getListKey(list)];
      return entry && entry.items;
    },
    selectStaleCount: (state, list) => state[getListKey(list)]?.staleCount ?? 0,
    selectIsListLoaded: (state, listKey) => Boolean(state[listKey]),
    /** Finds an item in any loaded list of `resource`. */
    selectCachedItem: (state, resource, id) =>
      listEntries(state, resource)
        .flatMap(entry => entry.items)
        .find(item => item.id === id),
  },
});

export const {listFileRead, pageReceived, itemsWithdrawn, listsDiscarded} =
  listCacheSlice.actions;
export const {
  selectCachedItems,
  selectStaleCount,
  selectIsListLoaded,
  selectCachedItem,
} = listCacheSlice.selectors;

export const loadCachedList =
  ({resource, lang}) =>
  async (dispatch, getState, {adapters}) => {
    const list = {resource, lang};
    if (selectCachedItems(getState(), list) === undefined) {
      const items = await readListFile(adapters.fileStorage, list);
      dispatch(listFileRead({list, items}));
    }
  };
