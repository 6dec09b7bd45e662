import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import {BAR_MAX_FONT_SCALE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {showErrorToast, showSuccessToast} from '../../../feedback/toast';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useShareSheet} from '../../../hooks/useShareSheet';
import ActionBar from './ActionBar';

/** Saves and shares the image at `uri`. Both are disabled until it exists. */
const ExportActions = ({uri}) => {
  const {t} = useTranslation();
  const {photoLibrary, crashReporter} = useAdapters();
  const shareSheet = useShareSheet();
  const [isSaveDenied, setIsSaveDenied] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  useAnnouncement(isSaveDenied ? t('studio.export.saveDenied') : null);

  useEffect(() => {
    photoLibrary
      .isSaveDenied()
      .then(setIsSaveDenied, crashReporter.recordError);
  }, [photoLibrary, crashReporter]);

  const saveImage = async () => {
    setIsSaving(true);
    try {
      if ((await photoLibrary.saveImage(uri)) === 'saved') {
        showSuccessToast(t('studio.export.saved'));
      } else {
        setIsSaveDenied(true);
      }
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(t('studio.export.saveFailed'));
    }
    setIsSaving(false);
  };

  const saveAction = {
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
    onPress: () => shareSheet.shareImage(uri),
  };

  return isSaveDenied ? (
    <ActionBar actions={[shareAction]}>
      <AppText
        variant="bodyMedium"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.note}>
        {t('studio.export.saveDenied')}
      </AppText>
    </ActionBar>
  ) : (
    <ActionBar actions={[saveAction, shareAction]} />
  );
};

const styles = StyleSheet.create({
  note: {textAlign: 'center'},
});

export default ExportActions;
