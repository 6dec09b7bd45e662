import identity from 'lodash-es/identity';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {flattenPages, useGetListInfiniteQuery} from '../store/api/contentApi';
import {loadCachedList, selectCachedItems} from '../store/api/listCacheSlice';
import {useIsOffline} from './useIsOffline';

/**
 * A list that shows its cache at once and the server's answer when it arrives.
 *
 * @param {import('../store/api/contentApi').ListQuery} listQuery
 * @param {(cachedItems: object[]) => object[]} [filterCachedItems]
 *   Applies the query's filters on the phone. It must be memoized.
 */
export const useContentList = (listQuery, filterCachedItems = identity) => {
  const {resource, lang} = listQuery;
  const dispatch = useDispatch();
  // Unlike `data`, `currentData` never holds another language's or filter's items.
  const {currentData, error, isFetching, hasNextPage, fetchNextPage, refetch} =
    useGetListInfiniteQuery(listQuery);
  const cachedItems = useSelector(state => selectCachedItems(state, listQuery));
  const isOffline = useIsOffline(error);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    dispatch(loadCachedList({resource, lang}));
  }, [dispatch, resource, lang]);

  const items = useMemo(
    () =>
      currentData
        ? flattenPages(currentData)
        : filterCachedItems(cachedItems ?? []),
    [currentData, cachedItems, filterCachedItems],
  );

  const isAwaitingCache = cachedItems === undefined;
  const isAwaitingServer = !error && !isOffline;

  return {
    /** Changes with the language and the filters. */
    key: JSON.stringify(listQuery),
    items,
    isLoading: !currentData && (isAwaitingCache || isAwaitingServer),
    isOffline,
    hasFailed: error?.kind === 'rejected' && !isOffline,
    hasNextPage,
    isRefreshing,
    refresh: async () => {
      setIsRefreshing(true);
      await refetch({refetchCachedPages: false});
      setIsRefreshing(false);
    },
    loadNextPage: () => {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
};
