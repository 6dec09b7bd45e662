import {useTranslation} from 'react-i18next';
import OfflineBanner from '../OfflineBanner';

/** `list` comes from useContentList, and `message` describes its items. */
const ListOfflineBanner = ({list, message}) => {
  const {t} = useTranslation();
  if (!list.isOffline) {
    return null;
  }
  // "Offline" on a connected phone, or above an empty list, needs its cause.
  if (list.failureCause === 'unreachable' || list.items.length === 0) {
    return <OfflineBanner onRetry={list.refresh} />;
  }
  return (
    <OfflineBanner
      message={message ?? t('lists.offline')}
      onRetry={list.refresh}
    />
  );
};

export default ListOfflineBanner;
