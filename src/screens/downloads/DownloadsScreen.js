import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/StackScreen';
import {SPACE} from '../../constants/tokens';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useReadNewsAction} from '../../hooks/useReadNewsAction';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {deleteDownloads} from '../../store/articles/downloadThunks';
import {countDaysLeft} from '../../utils/downloadExpiry';
import DownloadRow from './components/DownloadRow';
import {useDeleteWithUndo} from './useDeleteWithUndo';

const DownloadsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const downloads = useUnexpiredDownloads();
  const readNewsAction = useReadNewsAction();
  const deleteWithUndo = useDeleteWithUndo();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAll = () => {
    setIsConfirming(false);
    dispatch(deleteDownloads(downloads.map(download => download.newsletterId)));
  };

  const renderItem = ({item, index}) => (
    <DownloadRow
      download={item}
      daysLeft={countDaysLeft(item, now)}
      isFirst={index === 0}
      isLast={index === downloads.length - 1}
      onDelete={() => deleteWithUndo(item)}
    />
  );

  return (
    <StackScreen title={t('downloads.title')}>
      {downloads.length === 0 ? (
        <EmptyState
          icon="tray-arrow-down"
          title={t('downloads.emptyTitle')}
          text={t('downloads.emptyText')}
          action={readNewsAction}
        />
      ) : (
        <FlashList
          data={downloads}
          renderItem={renderItem}
          keyExtractor={download => download.newsletterId}
          ListHeaderComponent={
            <AppText color="onSurfaceVariant" style={styles.intro}>
              {t('downloads.intro')}
            </AppText>
          }
          ListFooterComponent={
            <Button
              label={t('downloads.deleteAll')}
              icon="trash-can-outline"
              variant="destructive"
              onPress={() => setIsConfirming(true)}
              style={styles.deleteAllButton}
            />
          }
          contentContainerStyle={{
            paddingHorizontal: SPACE.lg,
            paddingBottom: insets.bottom,
          }}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('downloads.confirmTitle')}
        text={t('downloads.confirmText')}
        confirmLabel={t('downloads.confirm')}
        onConfirm={deleteAll}
        onCancel={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  intro: {
    marginTop: SPACE.sm,
    marginBottom: SPACE.lg,
    marginHorizontal: SPACE.xs,
  },
  deleteAllButton: {marginVertical: SPACE.lg},
});

export default DownloadsScreen;
