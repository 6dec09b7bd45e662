import {useCallback, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {selectSavedItems} from '../../store/articles/savedSlice';
import {selectLanguage} from '../../store/settingsSlice';
import {useLocalArticleSearch} from './useLocalArticleSearch';

/** Adds the downloads in `lang` that the cached pages do not reach. */
const appendDownloads = (summaries, downloads, lang) => {
  const listedIds = new Set(summaries.map(summary => summary.id));
  const unlistedSummaries = downloads
    .map(download => download.summary)
    .filter(summary => summary.lang === lang && !listedIds.has(summary.id));
  return [...summaries, ...unlistedSummaries];
};

/** The list of useContentList, or the saved items in the same shape. */
export const useNewsList = ({searchQuery, isSavedOnly}) => {
  const lang = useSelector(selectLanguage);
  const savedItems = useSelector(selectSavedItems);
  const downloads = useUnexpiredDownloads();
  const searchSummaries = useLocalArticleSearch(searchQuery, downloads);

  const filterCachedItems = useCallback(
    summaries => searchSummaries(appendDownloads(summaries, downloads, lang)),
    [searchSummaries, downloads, lang],
  );
  const list = useContentList(
    {resource: 'newsletters', lang, q: searchQuery || undefined},
    filterCachedItems,
  );

  const savedSummaries = useMemo(() => {
    const summaries = isSavedOnly ? savedItems.map(item => item.summary) : [];
    // The server's results add matches in bodies that are not on the phone.
    const matchingIds = new Set(
      [...searchSummaries(summaries), ...list.items].map(summary => summary.id),
    );
    return summaries.filter(summary => matchingIds.has(summary.id));
  }, [isSavedOnly, savedItems, searchSummaries, list.items]);

  if (!isSavedOnly) {
    return list;
  }
  return {
    ...list,
    key: `saved ${searchQuery}`,
    items: savedSummaries,
    isLoading: false,
    hasFailed: false,
    hasNextPage: false,
  };
};
