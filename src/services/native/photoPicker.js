import {
  DocumentDirectoryPath,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';

// Re-encoding converts HEIC. Without `includeExtra`, the picker needs no permission.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

// The iOS container path changes with each update, so callers hold the file name.
const getPhotoPath = fileName => `${DocumentDirectoryPath}/${fileName}`;

export const photoPicker = {
  /** Resolves to the name of a permanent file, or to null when the user cancels. */
  pickPhoto: async () => {
    const {didCancel, errorCode, assets} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode "${errorCode}".`,
      );
    }
    const temporaryPath = decodeURI(assets[0].uri).replace('file://', '');
    const fileName = `studio-photo-${Date.now()}.${temporaryPath.split('.').at(-1)}`;
    await moveFile(temporaryPath, getPhotoPath(fileName));
    return fileName;
  },

  getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,

  removePhoto: fileName => unlink(getPhotoPath(fileName)),
};
