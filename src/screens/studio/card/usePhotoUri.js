import {useAdapters, useConfig} from '../../../context/RuntimeContext';
import {resolveMediaUrl} from '../../../utils/urls';

/** @param {?import('../../../store/studio/keptCardFormat').CardPhoto} photo */
export const usePhotoUri = photo => {
  const {apiUrl} = useConfig();
  const {photoPicker} = useAdapters();
  if (!photo) {
    return null;
  }
  return photo.isPicked
    ? photoPicker.getPhotoUri(photo.source)
    : resolveMediaUrl(apiUrl, photo.source);
};
