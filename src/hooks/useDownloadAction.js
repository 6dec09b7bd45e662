import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showErrorToast, showSuccessToast} from '../feedback/toast';
import {downloadArticle} from '../store/articles/downloadThunks';
import {useDateFormatter} from './useDateFormatter';

/** Returns a function that dispatches `downloadArticle` and shows its result in a toast. */
export const useDownloadAction = () => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const dispatch = useDispatch();

  return async (newsletter, downloadedAt) => {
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
