import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConfig} from '../context/RuntimeContext';
import {showErrorToast, showSuccessToast} from '../feedback/toast';
import {downloadArticle} from '../store/articles/downloadThunks';
import {resolveMediaUrl} from '../utils/urls';
import {useDateFormatter} from './useDateFormatter';

/** Returns a function that dispatches `downloadArticle` and shows its result in a toast. */
export const useDownloadAction = () => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const {apiUrl} = useConfig();
  const dispatch = useDispatch();

  return async (newsletter, downloadedAt) => {
    // Offline, News shows the thumbnail, which the lead card has never loaded.
    if (newsletter.thumbnailUrl) {
      Promise.allSettled([
        Image.prefetch(resolveMediaUrl(apiUrl, newsletter.thumbnailUrl)),
      ]);
    }
    try {
      const {expiresAt} = await dispatch(
        downloadArticle(newsletter, downloadedAt),
      );
      showSuccessToast(
        t('article.downloadSucceeded', {date: formatDate(expiresAt)}),
      );
    } catch {
      showErrorToast(t('article.downloadFailed'));
    }
  };
};
