import {useTranslation} from 'react-i18next';
import OfflineBanner from '../OfflineBanner';

/** `list` comes from useContentList. */
const ListOfflineBanner = ({list, message}) => {
  const {t} = useTranslation();
  if (!list.isOffline) {
    return null;
  }
  return (
    <OfflineBanner
      message={
        list.items.length === 0
          ? t('lists.offlineEmpty')
          : (message ?? t('lists.offline'))
      }
      onRetry={list.refresh}
    />
  );
};

export default ListOfflineBanner;
