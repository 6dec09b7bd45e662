import clamp from 'lodash-es/clamp';

/**
 * @typedef {object} PhotoCrop
 * @property {number} aspectRatio The photo's width over its height.
 * @property {number} zoom At 1, the photo just covers its frame.
 * @property {number} centerX The point at the frame's center, as a fraction of the photo's width.
 * @property {number} centerY The same, of its height.
 */

export const MAX_ZOOM = 4;

const ROUND_FRAME = {width: 148, height: 148, bottomRadius: 74};
const ARCH_FRAMES = {
  square: {left: 86, top: 86, width: 440, height: 540, bottomRadius: 24},
  portrait: {left: 240, top: 380, width: 600, height: 680, bottomRadius: 24},
  portraitWithProducts: {
    left: 285,
    top: 380,
    width: 510,
    height: 578,
    bottomRadius: 24,
  },
};

/** The frame of the member's photo on a card. Its top is a half circle. */
export const getPhotoFrame = ({type, format, products}) => {
  if (type !== 'business') {
    return ROUND_FRAME;
  }
  return format === 'portrait' && products.length > 0
    ? ARCH_FRAMES.portraitWithProducts
    : ARCH_FRAMES[format];
};

const getPhotoSize = ({aspectRatio, zoom}, frame) => {
  const width = zoom * Math.max(frame.width, frame.height * aspectRatio);
  return {width, height: width / aspectRatio};
};

/** The crop nearest to `crop` that leaves no part of `frame` empty. */
export const clampCrop = (crop, frame) => {
  const zoom = clamp(crop.zoom, 1, MAX_ZOOM);
  const {width, height} = getPhotoSize({...crop, zoom}, frame);
  const minX = frame.width / width / 2;
  const minY = frame.height / height / 2;
  return {
    ...crop,
    zoom,
    centerX: clamp(crop.centerX, minX, 1 - minX),
    centerY: clamp(crop.centerY, minY, 1 - minY),
  };
};

/** Moves the photo by `changeX` and `changeY`, in the unit of `frame`. */
export const moveCrop = (crop, frame, {changeX = 0, changeY = 0}) => {
  const {width, height} = getPhotoSize(crop, frame);
  return {
    ...crop,
    centerX: crop.centerX - changeX / width,
    centerY: crop.centerY - changeY / height,
  };
};

/** The bounds of the whole photo, relative to `frame`. One crop serves frames of any shape. */
export const getPhotoBounds = (crop, frame) => {
  const clampedCrop = clampCrop(crop, frame);
  const {width, height} = getPhotoSize(clampedCrop, frame);
  return {
    left: frame.width / 2 - clampedCrop.centerX * width,
    top: frame.height / 2 - clampedCrop.centerY * height,
    width,
    height,
  };
};
