import MultilineInput from '../../src/services/native/MultilineInput';

const createFakePhotoPicker = () => {
  const photoPicker = {
    /** What the user picks next. With null, the user cancels. */
    nextFileName: null,
    fileNames: new Set(),
    pickPhoto: async () => {
      if (photoPicker.nextFileName) {
        photoPicker.fileNames.add(photoPicker.nextFileName);
      }
      return photoPicker.nextFileName;
    },
    getPhotoUri: fileName => `file:///documents/${fileName}`,
    removePhoto: async fileName => photoPicker.fileNames.delete(fileName),
  };
  return photoPicker;
};

const createFakePhotoLibrary = () => {
  const photoLibrary = {
    isDenied: false,
    savedUris: [],
    isSaveDenied: async () => photoLibrary.isDenied,
    saveImage: async uri => {
      if (photoLibrary.isDenied) {
        return 'denied';
      }
      photoLibrary.savedUris.push(uri);
      return 'saved';
    },
  };
  return photoLibrary;
};

const createFakeViewCapture = () => {
  const sizesByUri = new Map();
  let captureCount = 0;
  return {
    sizesByUri,
    captureView: async (view, size) => {
      captureCount += 1;
      const uri = `file:///caches/card-${captureCount}.png`;
      sizesByUri.set(uri, size);
      return uri;
    },
    removeCapture: async uri => sizesByUri.delete(uri),
  };
};

export const createFakeStudioAdapters = () => {
  const sharedLinks = [];
  const sharedTexts = [];
  const sharedImageUris = [];
  const sharedContacts = [];
  return {
    // It uses React Native alone, so it needs no fake.
    MultilineInput,
    photoLibrary: createFakePhotoLibrary(),
    photoPicker: createFakePhotoPicker(),
    shareSheet: {
      sharedLinks,
      sharedTexts,
      sharedImageUris,
      sharedContacts,
      shareLink: async link => sharedLinks.push(link),
      shareText: async ({text}) => sharedTexts.push(text),
      shareImage: async uri => sharedImageUris.push(uri),
      shareContact: async vCard => sharedContacts.push(vCard),
    },
    viewCapture: createFakeViewCapture(),
  };
};
