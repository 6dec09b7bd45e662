import {showErrorToast} from '../../feedback/toast';
import {selectLanguage} from '../settingsSlice';
import {removeUnusedPhoto} from './keptCardThunks';
import {draftCopied, draftEdited, selectDraft} from './studioDraftSlice';

/** Dispatches an `action` that replaces the draft's picked photo, and frees the previous file. */
const replacePickedPhoto = action => (dispatch, getState) => {
  const {photoFileName} = selectDraft(getState());
  dispatch(action);
  return dispatch(removeUnusedPhoto(photoFileName));
};

/** Resolves to whether a photo was picked. */
export const pickPhoto =
  () =>
  async (dispatch, getState, {adapters, i18n}) => {
    try {
      const photoFileName = await adapters.photoPicker.pickPhoto();
      if (photoFileName) {
        await dispatch(replacePickedPhoto(draftEdited({photoFileName})));
      }
      return Boolean(photoFileName);
    } catch (error) {
      adapters.crashReporter.recordError(error);
      showErrorToast(i18n.t('studio.photo.failed'));
      return false;
    }
  };

/** Removes the picked photo, or else hides the profile's. */
export const removePhoto = () => (dispatch, getState) =>
  dispatch(
    selectDraft(getState()).photoFileName
      ? replacePickedPhoto(draftEdited({photoFileName: null}))
      : draftEdited({isProfilePhotoHidden: true}),
  );

/** A card in the app's language keeps following that language. */
export const setCardLanguage = lang => (dispatch, getState) =>
  dispatch(
    draftEdited({lang: lang === selectLanguage(getState()) ? null : lang}),
  );

/** @param {import('./keptCardFormat').KeptCard} keptCard */
export const copyKeptCard =
  ({card, draft}) =>
  dispatch => {
    dispatch(replacePickedPhoto(draftCopied(draft)));
    dispatch(setCardLanguage(card.lang));
  };
