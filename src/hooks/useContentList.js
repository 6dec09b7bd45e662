import identity from 'lodash-es/identity';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useGetListInfiniteQuery} from '../store/api/listApi';
import {selectCachedItems} from '../store/api/listCacheSlice';
import {
  getListKey,
  hasEnglishSection,
  isFiltered,
} from '../store/api/listQuery';
import {isOfflineCause, useFailureCause} from './useFailureCause';

/**
 * A list that shows its cache at once and the server's response when it arrives.
 *
 * @param {import('../store/api/listQuery').ListQuery} listQuery
 * @param {object} [options]
 * @param {(cachedItems: object[]) => object[]} [options.filterCachedItems]
 *   Applies the query's filters on the phone. It must be memoized.
 * @param {boolean} [options.skip] Loads nothing while it is true.
 */
export const useContentList = (
  listQuery,
  {filterCachedItems = identity, skip = false} = {},
) => {
  const unfilteredQuery = {resource: listQuery.resource, lang: listQuery.lang};
  const request = useGetListInfiniteQuery(listQuery, {skip});
  // The stored list is refreshed under a filter too.
  const unfilteredRequest = useGetListInfiniteQuery(unfilteredQuery, {skip});
  const loadedItems = useSelector(state => selectCachedItems(state, listQuery));
  const unfilteredItems = useSelector(state =>
    selectCachedItems(state, unfilteredQuery),
  );
  // During an outage, a new filter does not wait for its own timeout.
  const isOutageKnown =
    !request.currentData &&
    !request.error &&
    unfilteredRequest.error?.kind === 'unreachable';
  const failureCause = useFailureCause(
    isOutageKnown ? unfilteredRequest.error : request.error,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  const items = useMemo(
    () => loadedItems ?? filterCachedItems(unfilteredItems ?? []),
    [loadedItems, unfilteredItems, filterCachedItems],
  );

  const {currentData, hasNextPage, isFetching} = request;
  const isAwaitingFile = unfilteredItems === undefined;
  // After an empty last page, the English section is still to come.
  const isAwaitingServer = !currentData || (hasNextPage && items.length === 0);

  return {
    /** Changes with the language and the filters. */
    key: getListKey(listQuery),
    items,
    /** Whether `items` came from the server, now or earlier. */
    isKnown: Boolean(loadedItems),
    isLoading: isAwaitingFile || (isAwaitingServer && !failureCause),
    failureCause,
    isOffline: isOfflineCause(failureCause),
    hasFailed: failureCause === 'rejected',
    hasEnglishSection: hasEnglishSection(listQuery),
    hasNextPage,
    isFetching,
    isRefreshing,
    refresh: async () => {
      setIsRefreshing(true);
      await Promise.all([
        request.refetch(),
        isFiltered(listQuery) && unfilteredRequest.refetch(),
      ]);
      setIsRefreshing(false);
    },
    loadNextPage: request.fetchNextPage,
  };
};
