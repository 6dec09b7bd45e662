import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import OfflineBanner from '../../../components/OfflineBanner';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {selectUnexpiredDownload} from '../../../store/articles/downloadsSlice';

const ArticleOfflineBanner = ({newsletterId}) => {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const download = useSelector(state =>
    selectUnexpiredDownload(state, newsletterId, Date.now()),
  );
  return (
    <OfflineBanner
      message={
        download
          ? t('article.availableUntil', {date: formatDate(download.expiresAt)})
          : t('lists.offlineEmpty')
      }
    />
  );
};

export default ArticleOfflineBanner;
