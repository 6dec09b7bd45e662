import {useTranslation} from 'react-i18next';
import OfflineBanner from '../../../components/OfflineBanner';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useDownload} from '../../../hooks/useDownload';

const ArticleOfflineBanner = ({newsletterId, onRetry}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const download = useDownload(newsletterId);
  return (
    <OfflineBanner
      message={
        download &&
        t('article.availableUntil', {date: formatDate(download.expiresAt)})
      }
      onRetry={onRetry}
    />
  );
};

export default ArticleOfflineBanner;
