import {buildResizeOptions, loadBitmap, renderBitmap} from './bitmap.js';

const THUMBNAIL_SIZE = {maxWidth: 480, maxPixelCount: 480 * 480};
const DISPLAY_WIDTH = 1080;
const SCREEN_HEIGHT = 1920;
const MAX_BYTES_PER_SCREEN = 220_000;
const QUALITY_STEPS = [80, 70, 60, 50, 40, 30, 20, 10];

/** @typedef {{content: Buffer, extension: string}} Rendition */

const encodeJpeg = async (image, quality) => ({
  content: await image
    .flatten({background: 'white'})
    .jpeg({mozjpeg: true, quality})
    .toBuffer(),
  extension: 'jpg',
});

const encodePng = async image => ({
  content: await image.png().toBuffer(),
  extension: 'png',
});

const encodeWebp = async (image, quality) => ({
  content: await image.webp({quality}).toBuffer(),
  extension: 'webp',
});

/** Uses the highest quality step within the byte limit, or else the lowest. */
const encodeWithinLimit = async (image, encodeImage) => {
  const bitmap = await renderBitmap(image);
  const screenCount =
    (bitmap.width * bitmap.height) / (DISPLAY_WIDTH * SCREEN_HEIGHT);
  const maxBytes = MAX_BYTES_PER_SCREEN * Math.max(1, screenCount);
  let rendition;
  for (const quality of QUALITY_STEPS) {
    rendition = await encodeImage(loadBitmap(bitmap), quality);
    if (rendition.content.length <= maxBytes) {
      break;
    }
  }
  return rendition;
};

/** @returns {Promise<{fullSize: Rendition, thumbnail: Rendition}>} */
export const encodeLibraryRenditions = async (bitmap, {isOpaque}) => {
  const encodeImage = isOpaque ? encodeJpeg : encodePng;
  return {
    fullSize: await encodeImage(loadBitmap(bitmap)),
    thumbnail: await encodeImage(
      loadBitmap(bitmap).resize(buildResizeOptions(bitmap, THUMBNAIL_SIZE)),
    ),
  };
};

/**
 * `display` has a phone's width. `preview` is its first screen as an opaque
 * JPEG, for link previews; for an ordinary photo the two are one file.
 *
 * @returns {Promise<{display: Rendition, preview: Rendition}>}
 */
export const encodeDisplayRenditions = async (bitmap, {isOpaque}) => {
  const width = Math.min(bitmap.width, DISPLAY_WIDTH);
  const height = Math.ceil((bitmap.height * width) / bitmap.width);
  const previewHeight = Math.min(height, SCREEN_HEIGHT);
  const resizeImage = targetHeight =>
    loadBitmap(bitmap).resize(width, targetHeight, {position: 'top'});

  const display = await encodeWithinLimit(
    resizeImage(height),
    isOpaque ? encodeJpeg : encodeWebp,
  );
  const preview =
    isOpaque && previewHeight === height
      ? display
      : await encodeWithinLimit(resizeImage(previewHeight), encodeJpeg);
  return {display, preview};
};
