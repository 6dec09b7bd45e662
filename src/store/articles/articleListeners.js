import {isAnyOf} from '@reduxjs/toolkit';
import {
  connectivityChanged,
  selectIsConnected,
  serverRecovered,
} from '../deviceSlice';
import {appForegrounded, appLaunched} from '../lifecycle';
import {
  articlesWithdrawn,
  revalidationRequested,
  summariesReceived,
} from './articleActions';
import {
  correctDownload,
  deleteDownloads,
  purgeDownloads,
} from './downloadThunks';
import {getNewsletter, isWithdrawn} from './newsletterApi';
import {revalidateArticles} from './revalidateArticles';
import {summarizeNewsletter} from './summarizeNewsletter';

export const articleListeners = [
  {
    actionCreator: appLaunched,
    effect: (action, {dispatch}) => dispatch(purgeDownloads()),
  },
  {
    matcher: isAnyOf(
      appLaunched,
      appForegrounded,
      connectivityChanged,
      serverRecovered,
      revalidationRequested,
    ),
    effect: async (
      action,
      {cancelActiveListeners, dispatch, getState, signal},
    ) => {
      cancelActiveListeners();
      if (selectIsConnected(getState())) {
        await dispatch(revalidateArticles(signal));
      }
    },
  },
  {
    matcher: getNewsletter.matchFulfilled,
    effect: ({payload: newsletter}, {dispatch}) => {
      dispatch(summariesReceived([summarizeNewsletter(newsletter)]));
      return dispatch(correctDownload(newsletter));
    },
  },
  {
    matcher: getNewsletter.matchRejected,
    effect: ({payload: failure, meta}, {dispatch}) => {
      if (isWithdrawn(failure)) {
        dispatch(articlesWithdrawn([meta.arg.originalArgs.id]));
      }
    },
  },
  {
    actionCreator: articlesWithdrawn,
    effect: ({payload: ids}, {dispatch}) => dispatch(deleteDownloads(ids)),
  },
];
