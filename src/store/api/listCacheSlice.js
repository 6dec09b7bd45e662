import {createSlice} from '@reduxjs/toolkit';
import {readJsonFile, writeJsonFile} from '../persistence/jsonFiles';
import {contentApi, flattenPages} from './contentApi';

const MAX_STORED_ITEM_COUNT = 200;

const getCacheKey = ({resource, lang}) =>
  lang ? `${resource}.${lang}` : resource;

const getFilePath = list => `lists/${getCacheKey(list)}.json`;

/**
 * The last successful response of each unfiltered list. It is separate from the
 * RTK Query cache, which loses an entry that is persisted during a refetch.
 */
export const listCacheSlice = createSlice({
  name: 'listCache',
  initialState: {},
  reducers: {
    listFetched: (state, {payload: {list, items}}) => {
      state[getCacheKey(list)] = items;
    },
    listFileRead: (state, {payload: {list, items}}) => {
      state[getCacheKey(list)] ??= items;
    },
  },
  selectors: {
    /** Undefined until the file is read, and null when there is none. */
    selectCachedItems: (state, list) => state[getCacheKey(list)],
  },
});

const {listFetched, listFileRead} = listCacheSlice.actions;
export const {selectCachedItems} = listCacheSlice.selectors;

export const loadCachedList =
  list =>
  async (dispatch, getState, {adapters}) => {
    if (selectCachedItems(getState(), list) === undefined) {
      const items = await readJsonFile(adapters.fileStorage, getFilePath(list));
      dispatch(
        listFileRead({list, items: Array.isArray(items) ? items : null}),
      );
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
    await writeJsonFile(
      adapters.fileStorage,
      getFilePath(list),
      items.slice(0, MAX_STORED_ITEM_COUNT),
    );
  },
};
