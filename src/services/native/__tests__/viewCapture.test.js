import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {viewCapture} from '../viewCapture';

const imagesByPath = new Map();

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

  imagesByPath.clear();
  captureRef.mockImplementation(async (view, {format, width, height}) => {
    imagesByPath.set(TEMPORARY_PATH, {
      format,
      width: toPixels(width),
      height: toPixels(height),
    });
    return temporaryUri;
  });
  releaseCapture.mockImplementation(
    uri => uri === temporaryUri && imagesByPath.delete(TEMPORARY_PATH),
  );
});

describe.each([2, 2.625, 3])('at pixel ratio %d', pixelRatio => {
  it.each([SQUARE, PORTRAIT])(
    'leaves one PNG of $width × $height pixels',
    async size => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

      await viewCapture.captureView(VIEW, size);

      expect([...imagesByPath.values()]).toEqual([{format: 'png', ...size}]);
    },
  );
});

it('resolves to a file URL', async () => {
  expect(await viewCapture.captureView(VIEW, SQUARE)).toBe(
    `file://${TEMPORARY_PATH}`,
  );
});

it('removes a capture', async () => {
  const uri = await viewCapture.captureView(VIEW, SQUARE);

  await viewCapture.removeCapture(uri);

  expect(imagesByPath.size).toBe(0);
});
