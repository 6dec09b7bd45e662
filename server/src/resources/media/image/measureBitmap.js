// Fainter pixels, such as a packshot's soft shadow, belong to the margin.
const MIN_CONTENT_ALPHA = 128;

/**
 * @param {import('./bitmap.js').Bitmap} bitmap
 * @returns {object} The ImageGeometry schema of openapi.yaml.
 */
export const measureBitmap = ({pixels, width, height, channels}) => {
  const fullBox = {left: 0, top: 0, width, height};
  if (channels === 3) {
    return {width, height, isOpaque: true, contentBox: fullBox};
  }

  let isOpaque = true;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = pixels[(y * width + x) * 4 + 3];
      isOpaque &&= alpha === 255;
      if (alpha >= MIN_CONTENT_ALPHA) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + 1);
        bottom = y + 1;
      }
    }
  }
  const contentBox =
    right > left
      ? {left, top, width: right - left, height: bottom - top}
      : fullBox;
  return {width, height, isOpaque, contentBox};
};
