import chunk from 'lodash-es/chunk';
import {MAX_SUMMARY_COUNT} from '../../constants/api';
import {sendRequest} from '../api/sendRequest';
import {articlesWithdrawn, summariesReceived} from './articleActions';
import {selectDownloads, selectUnexpiredDownload} from './downloadsSlice';
import {loadNewsletter} from './newsletterApi';
import {selectSavedItems} from './savedSlice';

const selectStoredIds = state => [
  ...new Set(
    [...selectDownloads(state), ...selectSavedItems(state)].map(
      item => item.newsletterId,
    ),
  ),
];

const selectHasOutdatedDownload = (state, {id, updatedAt}) => {
  const download = selectUnexpiredDownload(state, id, Date.now());
  return Boolean(download) && download.summary.updatedAt !== updatedAt;
};

/** Resolves to the published ones of `ids`, or to null when the request fails. */
const refreshSummaries = ids => async dispatch => {
  const {data, error} = await dispatch(
    sendRequest({
      route: '/newsletter-summaries',
      queryParams: {ids: ids.join(',')},
      isSilent: true,
    }),
  );
  if (error) {
    return null;
  }
  dispatch(summariesReceived(data.items));
  const withdrawnIds = ids.filter(
    id => !data.items.some(summary => summary.id === id),
  );
  if (withdrawnIds.length > 0) {
    dispatch(articlesWithdrawn(withdrawnIds));
  }
  return data.items;
};

/**
 * Updates the saved items and the downloads, one request at a time, until the
 * server fails or `signal` aborts.
 */
export const revalidateArticles = signal => async (dispatch, getState) => {
  for (const ids of chunk(selectStoredIds(getState()), MAX_SUMMARY_COUNT)) {
    const summaries = await dispatch(refreshSummaries(ids));
    if (!summaries || signal.aborted) {
      return;
    }
    for (const summary of summaries) {
      if (selectHasOutdatedDownload(getState(), summary)) {
        // articleListeners writes every loaded newsletter to its download.
        const {error} = await dispatch(loadNewsletter(summary));
        if (error?.kind === 'unreachable' || signal.aborted) {
          return;
        }
      }
    }
  }
};
