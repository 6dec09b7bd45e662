import {shallowEqual, useSelector} from 'react-redux';
import {usePrefetchedArticles} from '../../hooks/usePrefetchedArticles';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {selectCachedItems} from '../../store/api/listCacheSlice';
import {selectWasOpenedRecently} from '../../store/articles/openedSlice';
import {selectPosition} from '../../store/articles/readingSlice';
import {selectLanguage} from '../../store/settingsSlice';

const NEXT_ARTICLE_COUNT = 2;

const selectListedSummaries = state =>
  selectCachedItems(state, {
    resource: 'newsletters',
    lang: selectLanguage(state),
  }) ?? [];

/** Being unread counts more than sharing the topic of `current`. */
const calculateScore = (state, {id, topic}, current) => {
  const isRead =
    selectWasOpenedRecently(state, id) || selectPosition(state, id);
  const hasSameTopic = topic !== '' && topic === current.topic;
  return (isRead ? 0 : 2) + (hasSameTopic ? 1 : 0);
};

const selectNextArticles = (state, candidates, current) =>
  candidates
    .filter(({id}) => id !== current.id)
    .map(summary => ({summary, score: calculateScore(state, summary, current)}))
    .sort((a, b) => b.score - a.score)
    .slice(0, NEXT_ARTICLE_COUNT)
    .map(({summary}) => summary);

/**
 * Chooses and prefetches the articles that follow `newsletter`: from News, or
 * from the downloads while `isOffline`. It is empty until `newsletter` has loaded.
 */
export const useNextArticles = (newsletter, {isOffline}) => {
  const downloads = useUnexpiredDownloads();
  const summaries = useSelector(state => {
    const candidates = isOffline
      ? downloads.map(download => download.summary)
      : selectListedSummaries(state);
    return newsletter ? selectNextArticles(state, candidates, newsletter) : [];
  }, shallowEqual);
  usePrefetchedArticles(summaries, {isOffline});
  return summaries;
};
