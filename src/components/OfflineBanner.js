import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsConnected} from '../store/deviceSlice';
import Banner from './Banner';

/** Without a `message`, it tells whether the connection or the server is missing. */
const OfflineBanner = ({message, ...bannerProps}) => {
  const {t} = useTranslation();
  const isConnected = useSelector(selectIsConnected);
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offline')}
      message={
        message ??
        (isConnected ? t('errors.unreachable') : t('errors.disconnected'))
      }
      {...bannerProps}
    />
  );
};

export default OfflineBanner;
