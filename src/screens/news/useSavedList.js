import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {isOfflineCause, useFailureCause} from '../../hooks/useFailureCause';
import {useSearchSummariesQuery} from '../../store/api/summarySearchApi';
import {selectSavedItems} from '../../store/articles/savedSlice';
import {filterByTopic, searchSummaries} from './articleFilters';
import {useBodySearchTexts} from './useBodySearchTexts';

/**
 * The saved articles in the shape of `newsList`. The server searches their
 * bodies, which the phone holds only while they are downloaded.
 */
export const useSavedList = (newsList, {searchQuery = '', topic}) => {
  const savedItems = useSelector(selectSavedItems);
  const summaries = useMemo(
    () =>
      filterByTopic(
        savedItems.map(item => item.summary),
        topic,
      ),
    [savedItems, topic],
  );

  const isSearching = searchQuery !== '';
  const {
    currentData: serverMatchIds,
    error,
    refetch,
  } = useSearchSummariesQuery(
    isSearching
      ? {ids: summaries.map(({id}) => id), q: searchQuery}
      : skipToken,
  );
  const searchFailureCause = useFailureCause(error);
  const failureCause = isSearching ? searchFailureCause : newsList.failureCause;
  const isOffline = isOfflineCause(failureCause);
  const {bodyTextsById, isReading} = useBodySearchTexts(
    isSearching && isOffline,
  );

  const items = useMemo(() => {
    const localMatches = searchSummaries(summaries, searchQuery, bodyTextsById);
    const matchIds = new Set([
      ...localMatches.map(({id}) => id),
      ...(serverMatchIds ?? []),
    ]);
    return summaries.filter(({id}) => matchIds.has(id));
  }, [summaries, searchQuery, bodyTextsById, serverMatchIds]);

  const isKnown = !isSearching || Boolean(serverMatchIds);

  return {
    key: JSON.stringify(['saved', searchQuery, topic]),
    items,
    isKnown,
    isLoading: isReading || (!isKnown && !failureCause),
    failureCause,
    isOffline,
    hasFailed: searchFailureCause === 'rejected',
    isRefreshing: newsList.isRefreshing,
    refresh: () => Promise.all([newsList.refresh(), isSearching && refetch()]),
  };
};
