import sharp from 'sharp';

/**
 * Decoded 8-bit pixels. They hold none of the source's metadata.
 *
 * @typedef {{pixels: Uint8Array, width: number, height: number, channels: 3 | 4}} Bitmap
 */

// The most that WebP can hold.
const MAX_HEIGHT = 16_383;

// No file is decoded twice, so the cache would only hold memory and open files.
sharp.cache(false);

/** @param {Bitmap} bitmap */
export const loadBitmap = ({pixels, width, height, channels}) =>
  sharp(pixels, {raw: {width, height, channels}});

/** @returns {Promise<Bitmap>} */
export const renderBitmap = async image => {
  const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  return {pixels: data, width, height, channels};
};

/**
 * Returns sharp's resize options for an image of `size`. They limit the area
 * instead of the height, so that a tall image keeps a legible width.
 */
export const buildResizeOptions = (size, {maxWidth, maxPixelCount}) => {
  const widthAtMaxArea = Math.sqrt((maxPixelCount * size.width) / size.height);
  const width = Math.min(size.width, maxWidth, Math.ceil(widthAtMaxArea));
  const height = Math.min(MAX_HEIGHT, Math.floor(maxPixelCount / width));
  return {width, height, fit: 'inside'};
};
