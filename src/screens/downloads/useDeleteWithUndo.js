import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showSuccessToast} from '../../feedback/toast';
import {useDownloadAction} from '../../hooks/useDownloadAction';
import {
  deleteDownloads,
  readDownloadedNewsletter,
} from '../../store/articles/downloadThunks';

/** Returns a function that deletes one download. Undo restores it with its expiry. */
export const useDeleteWithUndo = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const startDownload = useDownloadAction();

  return async ({newsletterId, downloadedAt}) => {
    const newsletter = await dispatch(readDownloadedNewsletter(newsletterId));
    await dispatch(deleteDownloads([newsletterId]));
    showSuccessToast(
      t('downloads.deleted'),
      newsletter && {
        label: t('common.undo'),
        onPress: () => startDownload(newsletter, downloadedAt),
      },
    );
  };
};
