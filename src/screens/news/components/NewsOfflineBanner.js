import {useTranslation} from 'react-i18next';
import ListOfflineBanner from '../../../components/list/ListOfflineBanner';
import {useUnexpiredDownloads} from '../../../hooks/useUnexpiredDownloads';

/** Counts the articles of `list` that open without a connection. */
const NewsOfflineBanner = ({list}) => {
  const {t} = useTranslation();
  const downloadedIds = new Set(
    useUnexpiredDownloads().map(download => download.newsletterId),
  );
  const count = list.items.filter(({id}) => downloadedIds.has(id)).length;

  return (
    <ListOfflineBanner
      list={list}
      message={count > 0 ? t('news.readyCount', {count}) : t('news.offline')}
    />
  );
};

export default NewsOfflineBanner;
