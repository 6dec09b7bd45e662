import sharp from 'sharp';
import {
  createCorruptFileError,
  InvalidMediaError,
} from './InvalidMediaError.js';
import {MAX_IMAGE_MEGAPIXELS} from './limits.js';

const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_PIXELS = 480;
const RESIZE_OPTIONS = {fit: 'inside', withoutEnlargement: true};

// No file is decoded twice, so the cache would only hold memory and open files.
sharp.cache(false);

const rejectCorruptImage = error => {
  throw createCorruptFileError('image', error);
};

const checkPixelCount = async sourcePath => {
  // metadata() reads only the header.
  const {width, height} = await sharp(sourcePath, {limitInputPixels: false})
    .metadata()
    .catch(rejectCorruptImage);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new InvalidMediaError(
      `This image has ${width} × ${height} pixels, more than the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
};

/**
 * Encodes the renditions from raw pixels, so they hold none of the source's
 * metadata. Throws an InvalidMediaError.
 */
export const renderImage = async sourcePath => {
  await checkPixelCount(sourcePath);
  const {data: pixels, info} = await sharp(sourcePath)
    .autoOrient()
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, RESIZE_OPTIONS)
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(rejectCorruptImage);
  const {width, height, channels} = info;
  const loadPixels = () => sharp(pixels, {raw: {width, height, channels}});

  const isOpaque = channels === 3 || (await loadPixels().stats()).isOpaque;
  const encodeRendition = size => {
    const image = loadPixels().resize(size, size, RESIZE_OPTIONS);
    return (isOpaque ? image.jpeg({mozjpeg: true}) : image.png()).toBuffer();
  };
  return {
    width,
    height,
    extension: isOpaque ? 'jpg' : 'png',
    fullSize: await encodeRendition(FULL_SIZE_PIXELS),
    thumbnail: await encodeRendition(THUMBNAIL_PIXELS),
  };
};
