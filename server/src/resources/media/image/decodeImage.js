import sharp from 'sharp';
import {ANIMATION_MESSAGE} from '../formats.js';
import {InvalidMediaError, withCorruptFileError} from '../InvalidMediaError.js';
import {MAX_IMAGE_MEGAPIXELS} from '../limits.js';
import {buildResizeOptions, renderBitmap} from './bitmap.js';

const FULL_SIZE = {maxWidth: 2048, maxPixelCount: 4_000_000};

const checkMetadata = ({width, height, delay}) => {
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new InvalidMediaError(
      `This image has ${width} × ${height} pixels, more than the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    );
  }
  // `delay` has one entry per frame.
  if (delay?.length > 1) {
    throw new InvalidMediaError(ANIMATION_MESSAGE);
  }
};

/**
 * Decodes the image upright, in sRGB and at the size of its full rendition.
 * Throws an InvalidMediaError.
 *
 * @returns {Promise<import('./bitmap.js').Bitmap>}
 */
export const decodeImage = (sourcePath, temporaryDirectory) =>
  withCorruptFileError('image', async () => {
    // metadata() reads only the header.
    const metadata = await sharp(sourcePath, {
      limitInputPixels: false,
    }).metadata();
    checkMetadata(metadata);
    const resizeOptions = buildResizeOptions(metadata.autoOrient, FULL_SIZE);

    // sharp reads a HEIC file's header, but has no decoder for its pixels.
    if (metadata.compression === 'hevc') {
      const {decodeHeic} = await import('./decodeHeic.js');
      return decodeHeic(sourcePath, {
        metadata,
        resizeOptions,
        temporaryDirectory,
      });
    }
    return renderBitmap(sharp(sourcePath).autoOrient().resize(resizeOptions));
  });
