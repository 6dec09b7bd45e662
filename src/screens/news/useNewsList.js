import {useCallback, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {revalidationRequested} from '../../store/articles/articleActions';
import {selectLanguage} from '../../store/settingsSlice';
import {compareListItems, isInEnglish} from '../../utils/listOrder';
import {filterByTopic, searchSummaries} from './articleFilters';
import {useBodySearchTexts} from './useBodySearchTexts';

const mergeSummaries = (listedSummaries, otherSummaries) => {
  const listedIds = new Set(listedSummaries.map(({id}) => id));
  return [
    ...listedSummaries,
    ...otherSummaries.filter(({id}) => !listedIds.has(id)),
  ].sort(compareListItems);
};

/** The list of useContentList. Offline, it adds the downloads that it lacks. */
export const useNewsList = ({searchQuery = '', topic}) => {
  const dispatch = useDispatch();
  const lang = useSelector(selectLanguage);
  const downloads = useUnexpiredDownloads();

  const filterSummaries = useCallback(
    (summaries, bodyTextsById) =>
      searchSummaries(
        filterByTopic(summaries, topic),
        searchQuery,
        bodyTextsById,
      ),
    [searchQuery, topic],
  );
  const list = useContentList(
    {resource: 'newsletters', lang, topic, q: searchQuery || undefined},
    {filterCachedItems: filterSummaries},
  );
  const {bodyTextsById, isReading} = useBodySearchTexts(
    list.isOffline && searchQuery !== '',
  );

  const items = useMemo(() => {
    if (!list.isOffline) {
      return list.items;
    }
    const downloadedSummaries = downloads
      .map(download => download.summary)
      .filter(summary => summary.lang === lang || isInEnglish(summary));
    return mergeSummaries(
      list.items,
      filterSummaries(downloadedSummaries, bodyTextsById),
    );
  }, [
    list.isOffline,
    list.items,
    downloads,
    lang,
    filterSummaries,
    bodyTextsById,
  ]);

  return {
    ...list,
    items,
    isLoading: list.isLoading || isReading,
    refresh: () => {
      dispatch(revalidationRequested());
      return list.refresh();
    },
  };
};
