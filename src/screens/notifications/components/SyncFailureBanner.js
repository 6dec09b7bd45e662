import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../../components/Banner';
import OfflineBanner from '../../../components/OfflineBanner';
import {selectSyncFailureKind} from '../../../store/notifications/notificationsSlice';
import {syncPushRegistration} from '../../../store/notifications/syncPushRegistration';

const SyncFailureBanner = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const failureKind = useSelector(selectSyncFailureKind);
  if (!failureKind) {
    return null;
  }

  const bannerProps = {
    message: t('notifications.syncFailed'),
    onRetry: () => dispatch(syncPushRegistration()),
  };
  return (
    <SafeAreaView edges={['bottom']}>
      {failureKind === 'unreachable' ? (
        <OfflineBanner {...bannerProps} />
      ) : (
        <Banner
          icon="alert-outline"
          title={t('errors.title')}
          {...bannerProps}
        />
      )}
    </SafeAreaView>
  );
};

export default SyncFailureBanner;
