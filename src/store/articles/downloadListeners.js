import {contentApi, isWithdrawn} from '../api/contentApi';
import {appLaunched} from '../lifecycle';
import {
  correctDownload,
  deleteDownloads,
  purgeDownloads,
  revalidateDownloads,
} from './downloadThunks';

export const downloadListeners = [
  {
    actionCreator: appLaunched,
    effect: async (action, {dispatch}) => {
      await dispatch(purgeDownloads());
      await dispatch(revalidateDownloads());
    },
  },
  {
    matcher: contentApi.endpoints.getNewsletter.matchFulfilled,
    effect: ({payload}, {dispatch}) => dispatch(correctDownload(payload)),
  },
  {
    matcher: contentApi.endpoints.getNewsletter.matchRejected,
    effect: ({payload, meta}, {dispatch}) => {
      if (isWithdrawn(payload)) {
        dispatch(deleteDownloads([meta.arg.originalArgs]));
      }
    },
  },
];
