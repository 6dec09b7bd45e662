import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {BAR_MAX_FONT_SCALE} from '../../../constants/tokens';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useShareSheet} from '../../../hooks/useShareSheet';
import ActionBar from '../ActionBar';
import {useImageSaving} from './useImageSaving';

/**
 * Saves and shares the image at `uri`, and calls `onExport` for either. Both are
 * disabled until it exists. With a `leadingAction`, Share gets its own row.
 */
const ExportActions = ({uri, leadingAction, onExport}) => {
  const {t} = useTranslation();
  const shareSheet = useShareSheet();
  const {isSaveDenied, isSaving, saveImage} = useImageSaving(uri, onExport);
  useAnnouncement(isSaveDenied ? t('studio.export.saveDenied') : null);

  const saveAction = !isSaveDenied && {
    label: t('studio.export.save'),
    icon: 'tray-arrow-down',
    variant: 'outlined',
    isDisabled: !uri,
    isBusy: isSaving,
    onPress: saveImage,
  };
  const shareAction = {
    label: t('common.share'),
    icon: 'share-variant-outline',
    isDisabled: !uri,
    onPress: async () => {
      // The system may end this process while the receiving app is in front.
      await onExport?.();
      await shareSheet.shareImage(uri);
    },
  };

  return (
    <ActionBar
      actions={(leadingAction
        ? [leadingAction, saveAction]
        : [saveAction, shareAction]
      ).filter(Boolean)}
      mainAction={leadingAction && shareAction}>
      {isSaveDenied && (
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.note}>
          {t('studio.export.saveDenied')}
        </AppText>
      )}
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
});

export default ExportActions;
