import Share from 'react-native-share';
import {shareSheet} from '../shareSheet';

const mockFiles = new Map();
const mockListPaths = directory =>
  [...mockFiles.keys()].filter(path => path.startsWith(directory));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async path => mockListPaths(path).length > 0,
  mkdir: async () => {},
  unlink: async directory =>
    mockListPaths(directory).forEach(path => mockFiles.delete(path)),
  copyFile: async (sourcePath, path) =>
    mockFiles.set(path, mockFiles.get(sourcePath)),
  writeFile: async (path, text) => mockFiles.set(path, text),
}));

// The user cancels every share, which the library rejects by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true};
  }),
}));

const LINK = {title: 'Harvest', url: 'https://api.example/articles/1'};
const IMAGE_URI = 'file:///documents/card.png';

const readSharedFile = () =>
  mockFiles.get(Share.open.mock.lastCall[0].url.replace('file://', ''));

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set('/documents/card.png', 'pixels');
});

it('shares a link with its title as the message and the subject', async () => {
  await shareSheet.shareLink(LINK);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: LINK.url,
      message: 'Harvest',
      subject: 'Harvest',
    }),
  );
});

it('shares an image without any text', async () => {
  await shareSheet.shareImage(IMAGE_URI);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/\.png$/),
    type: 'image/png',
    failOnCancel: false,
  });
});

it('shares a copy of an image in the internal cache, which Android can read', async () => {
  await shareSheet.shareImage(IMAGE_URI);

  expect(Share.open.mock.lastCall[0].url).toMatch('file:///caches/');
  expect(readSharedFile()).toBe('pixels');
});

it('shares a contact as a .vcf file without any text', async () => {
  await shareSheet.shareContact('BEGIN:VCARD');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/share/tilia-contact.vcf',
    type: 'text/x-vcard',
    failOnCancel: false,
  });
  expect(readSharedFile()).toBe('BEGIN:VCARD');
});

it('keeps only the last shared file', async () => {
  await shareSheet.shareImage(IMAGE_URI);

  await shareSheet.shareContact('BEGIN:VCARD');

  expect(mockListPaths('/caches')).toEqual(['/caches/share/tilia-contact.vcf']);
});

it.each([
  ['shareLink', LINK],
  ['shareImage', IMAGE_URI],
])('%s resolves when the user cancels', async (functionName, content) => {
  await expect(shareSheet[functionName](content)).resolves.toEqual({
    dismissedAction: true,
  });
});
