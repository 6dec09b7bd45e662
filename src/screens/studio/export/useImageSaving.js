import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../../context/RuntimeContext';
import {showErrorToast, showSuccessToast} from '../../../feedback/toast';

/** Saves the image at `uri` to the photo library, and then calls `onSaved`. */
export const useImageSaving = (uri, onSaved) => {
  const {t} = useTranslation();
  const {photoLibrary, crashReporter} = useAdapters();
  const [isSaveDenied, setIsSaveDenied] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    photoLibrary
      .isSaveDenied()
      .then(setIsSaveDenied, crashReporter.recordError);
  }, [photoLibrary, crashReporter]);

  const saveImage = async () => {
    setIsSaving(true);
    try {
      if ((await photoLibrary.saveImage(uri)) === 'saved') {
        await onSaved?.();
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

  return {isSaveDenied, isSaving, saveImage};
};
