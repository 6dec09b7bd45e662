import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it('moves the temporary photo to Documents and resolves to its name', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///tmp/My%20photo.jpg'}],
  });

  const fileName = await photoPicker.pickPhoto();

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(moveFile).toHaveBeenLastCalledWith(
    '/tmp/My photo.jpg',
    `/documents/${fileName}`,
  );
});

it('asks for a reduced, compatible photo without the options that need permission', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await photoPicker.pickPhoto();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
});

it('resolves to null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await expect(photoPicker.pickPhoto()).resolves.toBeNull();
});

it('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode "others"');
});

it('resolves a file name against the current Documents directory', () => {
  expect(photoPicker.getPhotoUri('a.jpg')).toBe('file:///documents/a.jpg');
});

it('removes a photo by its file name', async () => {
  await photoPicker.removePhoto('a.jpg');

  expect(unlink).toHaveBeenLastCalledWith('/documents/a.jpg');
});
