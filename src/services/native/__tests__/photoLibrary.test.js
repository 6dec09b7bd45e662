import {
  CameraRoll,
  iosReadGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {photoLibrary} from '../photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
  iosReadGalleryPermission: jest.fn(),
}));

const URI = 'file:///caches/card.png';
const requestPermission = jest.spyOn(PermissionsAndroid, 'request');

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => {
  CameraRoll.saveAsset.mockReset();
  requestPermission.mockReset();
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  it('saves without an album, which would need full access', async () => {
    await expect(photoLibrary.saveImage(URI)).resolves.toBe('saved');

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, {type: 'photo'});
  });

  it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'reports %s as a denial',
    async code => {
      CameraRoll.saveAsset.mockRejectedValue({code});

      await expect(photoLibrary.saveImage(URI)).resolves.toBe('denied');
    },
  );

  it('rejects on any other failure', async () => {
    CameraRoll.saveAsset.mockRejectedValue({code: 'E_UNABLE_TO_SAVE'});

    await expect(photoLibrary.saveImage(URI)).rejects.toEqual({
      code: 'E_UNABLE_TO_SAVE',
    });
  });

  it.each([
    ['denied', true],
    ['unavailable', true],
    ['not-determined', false],
    ['granted', false],
  ])(
    'with the add-only status "%s", isSaveDenied is %s',
    async (status, expected) => {
      iosReadGalleryPermission.mockImplementation(
        async level => level === 'addOnly' && status,
      );

      await expect(photoLibrary.isSaveDenied()).resolves.toBe(expected);
    },
  );
});

describe('on Android', () => {
  it('saves without a permission request from API level 29', async () => {
    setPlatform('android', 29);

    await expect(photoLibrary.saveImage(URI)).resolves.toBe('saved');

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('requests storage access on API level 28', async () => {
    setPlatform('android', 28);
    requestPermission.mockResolvedValue('granted');

    await expect(photoLibrary.saveImage(URI)).resolves.toBe('saved');

    expect(requestPermission).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
  });

  it.each(['denied', 'never_ask_again'])(
    'saves nothing when the permission result is "%s"',
    async result => {
      setPlatform('android', 28);
      requestPermission.mockResolvedValue(result);

      await expect(photoLibrary.saveImage(URI)).resolves.toBe('denied');

      expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
    },
  );

  it('does not read the iOS permission, which would throw', async () => {
    setPlatform('android', 35);
    iosReadGalleryPermission.mockRejectedValue(new Error('Only on iOS'));

    await expect(photoLibrary.isSaveDenied()).resolves.toBe(false);
  });
});
