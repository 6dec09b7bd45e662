import {showErrorToast} from '../../feedback/toast';
import {draftEdited, selectDraft} from './studioDraftSlice';

/** Sets the draft's picked photo, or null, and deletes the previous file. */
export const replacePickedPhoto =
  photoFileName =>
  async (dispatch, getState, {adapters}) => {
    const previousFileName = selectDraft(getState()).photoFileName;
    dispatch(draftEdited({photoFileName}));
    if (previousFileName) {
      await adapters.photoPicker
        .removePhoto(previousFileName)
        .catch(adapters.crashReporter.recordError);
    }
  };

export const pickPhoto =
  () =>
  async (dispatch, getState, {adapters, i18n}) => {
    try {
      const fileName = await adapters.photoPicker.pickPhoto();
      if (fileName) {
        await dispatch(replacePickedPhoto(fileName));
      }
    } catch (error) {
      adapters.crashReporter.recordError(error);
      showErrorToast(i18n.t('studio.photo.failed'));
    }
  };
