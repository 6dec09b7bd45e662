import {MAX_PAGE_SIZE} from '../../constants/api';
import {FALLBACK_LANGUAGE} from '../../constants/languages';
import {contentApi} from './contentApi';
import {
  listsDiscarded,
  loadCachedList,
  pageReceived,
  selectStaleCount,
} from './listCacheSlice';
import {hasEnglishSection, isFiltered} from './listQuery';
import {sendRequest} from './sendRequest';

// A screen works without these, so their failure shows no toast.
const AUXILIARY_RESOURCES = ['topics', 'claim-terms'];

/** A page param holds the query parameters that a later page adds or replaces. */
const findNextPageParam = (list, pageParam, nextCursor) => {
  if (nextCursor) {
    return {...pageParam, cursor: nextCursor};
  }
  return hasEnglishSection(list) && !pageParam?.missingLang
    ? {lang: FALLBACK_LANGUAGE, missingLang: list.lang}
    : null;
};

const fetchPage = async (
  {queryArg: list, pageParam},
  {dispatch, getState, signal},
) => {
  const {resource, ...filters} = list;
  const isFirst = pageParam === null;
  const staleCount = isFirst ? 0 : selectStaleCount(getState(), list);
  // Loading no more than the stale items keeps refreshes from growing the list.
  const limit =
    staleCount > 0 ? Math.min(staleCount, MAX_PAGE_SIZE) : undefined;

  const [{data, error}] = await Promise.all([
    dispatch(
      sendRequest({
        route: `/${resource}`,
        queryParams: {...filters, ...pageParam, limit},
        isSilent: AUXILIARY_RESOURCES.includes(resource),
      }),
    ),
    dispatch(loadCachedList(list)),
  ]);
  if (error) {
    return {error};
  }
  const nextPageParam = findNextPageParam(list, pageParam, data.nextCursor);
  if (!signal.aborted) {
    dispatch(pageReceived({list, items: data.items, isFirst, nextPageParam}));
  }
  return {data: {nextPageParam}};
};

/** Continues until the cached items are confirmed, and into the English section. */
const continueLoading = async (list, {dispatch, getState, queryFulfilled}) => {
  const result = await queryFulfilled.catch(() => null);
  const nextPageParam = result?.data.pages.at(-1).nextPageParam;
  if (
    nextPageParam &&
    (!nextPageParam.cursor || selectStaleCount(getState(), list) > 0)
  ) {
    dispatch(
      listApi.endpoints.getList.initiate(list, {
        direction: 'forward',
        subscribe: false,
      }),
    );
  }
};

const listApi = contentApi.injectEndpoints({
  endpoints: builder => ({
    /**
     * Takes a ListQuery, and tracks its requests. The items are in
     * listCacheSlice, where they outlast a refetch and its failure.
     */
    getList: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextPageParam,
        refetchCachedPages: false,
      },
      queryFn: fetchPage,
      onQueryStarted: continueLoading,
      keepUnusedDataFor: 0,
      onCacheEntryAdded: async (list, {dispatch, cacheEntryRemoved}) => {
        await cacheEntryRemoved;
        if (isFiltered(list)) {
          dispatch(listsDiscarded([list]));
        }
      },
    }),
  }),
});

export const {useGetListInfiniteQuery} = listApi;
