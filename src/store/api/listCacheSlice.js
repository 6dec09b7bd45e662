import {createSlice} from '@reduxjs/toolkit';
import {contentApi, flattenPages} from './contentApi';
import {getListKey, readListFile, writeListFile} from './listFiles';

/**
 * The last successful response of each unfiltered list. It is separate from the
 * RTK Query cache, which loses an entry that is persisted during a refetch.
 */
export const listCacheSlice = createSlice({
  name: 'listCache',
  initialState: {},
  reducers: {
    listFetched: (state, {payload: {list, items}}) => {
      state[getListKey(list)] = items;
    },
    listFileRead: (state, {payload: {list, items}}) => {
      state[getListKey(list)] ??= items;
    },
  },
  selectors: {
    /** Undefined until the file is read, and null when there is none. */
    selectCachedItems: (state, list) => state[getListKey(list)],
  },
});

const {listFetched, listFileRead} = listCacheSlice.actions;
export const {selectCachedItems} = listCacheSlice.selectors;

export const loadCachedList =
  list =>
  async (dispatch, getState, {adapters}) => {
    if (selectCachedItems(getState(), list) === undefined) {
      const items = await readListFile(adapters.fileStorage, list);
      dispatch(listFileRead({list, items}));
    }
  };

export const listCacheListener = {
  matcher: contentApi.endpoints.getList.matchFulfilled,
  effect: async ({payload, meta}, {dispatch, extra: {adapters}}) => {
    const list = meta.arg.originalArgs;
    if (list.q || list.productIds) {
      return;
    }
    const items = flattenPages(payload);
    dispatch(listFetched({list, items}));
    await writeListFile(adapters.fileStorage, list, items);
  },
};
