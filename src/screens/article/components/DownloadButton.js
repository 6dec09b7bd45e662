import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import RoundButton from '../../../components/RoundButton';
import {showErrorToast, showSuccessToast} from '../../../feedback/toast';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {selectUnexpiredDownload} from '../../../store/articles/downloadsSlice';
import {downloadArticle} from '../../../store/articles/downloadThunks';

/** Disabled until `newsletter`, with its body, has loaded. */
const DownloadButton = ({newsletterId, newsletter, variant}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const dispatch = useDispatch();
  const download = useSelector(state =>
    selectUnexpiredDownload(state, newsletterId, Date.now()),
  );

  const startDownload = async () => {
    try {
      const {expiresAt} = await dispatch(downloadArticle(newsletter));
      showSuccessToast(
        t('article.downloadSucceeded', {date: formatDate(expiresAt)}),
      );
    } catch {
      showErrorToast(t('article.downloadFailed'));
    }
  };

  return (
    <RoundButton
      label={download ? t('article.renewDownload') : t('article.download')}
      icon={download ? 'check-circle' : 'tray-arrow-down'}
      iconColor={download && variant === 'surface' ? 'secondary' : undefined}
      variant={variant}
      disabled={!newsletter}
      onPress={startDownload}
    />
  );
};

export default DownloadButton;
