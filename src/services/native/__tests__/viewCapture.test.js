import {copyFile} from '@dr.pogodin/react-native-fs';
import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {viewCapture} from '../viewCapture';

const mockImagesByPath = new Map();
const mockListPaths = prefix =>
  [...mockImagesByPath.keys()].filter(path => path.startsWith(prefix));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async path => mockListPaths(path).length > 0,
  mkdir: async () => {},
  unlink: async path =>
    mockListPaths(path).forEach(filePath => mockImagesByPath.delete(filePath)),
  copyFile: jest.fn(async (sourcePath, path) =>
    mockImagesByPath.set(path, mockImagesByPath.get(sourcePath)),
  ),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const VIEW = {};
const SQUARE = {width: 1080, height: 1080};
const PORTRAIT = {width: 1080, height: 1920};
const TEMPORARY_PATH = '/external/snapshot.png';

// iOS reads points and returns a path. Android reads whole pixels and returns a URL.
beforeEach(() => {
  const isIos = Platform.OS === 'ios';
  const temporaryUri = isIos ? TEMPORARY_PATH : `file://${TEMPORARY_PATH}`;
  const toPixels = length =>
    isIos ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);

  mockImagesByPath.clear();
  captureRef.mockImplementation(async (view, {format, width, height}) => {
    mockImagesByPath.set(TEMPORARY_PATH, {
      format,
      width: toPixels(width),
      height: toPixels(height),
    });
    return temporaryUri;
  });
  releaseCapture.mockImplementation(
    uri => uri === temporaryUri && mockImagesByPath.delete(TEMPORARY_PATH),
  );
});

describe.each([2, 2.625, 3])('at pixel ratio %d', pixelRatio => {
  it.each([SQUARE, PORTRAIT])(
    'leaves one PNG of $width × $height pixels',
    async size => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

      await viewCapture.captureView(VIEW, size);

      expect([...mockImagesByPath.values()]).toEqual([
        {format: 'png', ...size},
      ]);
    },
  );
});

it('resolves to a file URL in the internal cache, which Android can share', async () => {
  const uri = await viewCapture.captureView(VIEW, SQUARE);

  expect(uri).toBe(`file://${mockListPaths('/caches/')[0]}`);
});

it('replaces a capture that was left behind, under a new name', async () => {
  const firstUri = await viewCapture.captureView(VIEW, SQUARE);
  jest.advanceTimersByTime(1000);

  const secondUri = await viewCapture.captureView(VIEW, SQUARE);

  expect(secondUri).not.toBe(firstUri);
  expect(mockImagesByPath.size).toBe(1);
});

it('removes a capture', async () => {
  const uri = await viewCapture.captureView(VIEW, SQUARE);

  await viewCapture.removeCapture(uri);

  expect(mockImagesByPath.size).toBe(0);
});

it('removes the temporary file when copying it fails', async () => {
  copyFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(viewCapture.captureView(VIEW, SQUARE)).rejects.toThrow('ENOSPC');

  expect(mockImagesByPath.size).toBe(0);
});
