import {
  CameraRoll,
  iosReadGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';

const SCOPED_STORAGE_API_LEVEL = 29;
const DENIED_STATUSES = ['denied', 'unavailable'];
const DENIED_ERROR_CODES = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];

const requestStoragePermission = async () => {
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
};

export const photoLibrary = {
  /** Never prompts. Android reveals a denial only in answer to a request. */
  isSaveDenied: async () =>
    Platform.OS === 'ios' &&
    DENIED_STATUSES.includes(await iosReadGalleryPermission('addOnly')),

  /** @returns {Promise<'saved' | 'denied'>} Rejects on any other failure. */
  saveImage: async uri => {
    if (!(await requestStoragePermission())) {
      return 'denied';
    }
    try {
      // Add-only access on iOS requires the camera-roll patch, and no `album`.
      await CameraRoll.saveAsset(uri, {type: 'photo'});
      return 'saved';
    } catch (error) {
      if (DENIED_ERROR_CODES.includes(error.code)) {
        return 'denied';
      }
      throw error;
    }
  },
};
