import jsQR from 'jsqr';
import sharp from 'sharp';

/** Resolves to the size of `image` and the link in its QR code. */
export const readCard = async image => {
  const {data, info} = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  return {
    width,
    height,
    link: jsQR(new Uint8ClampedArray(data), width, height)?.data,
  };
};

/** Reduces `image` as messengers do. */
export const compressImage = image =>
  sharp(image).resize(540).jpeg({quality: 60}).toBuffer();

/** Resolves to a color such as "#10241A". */
export const readPixel = async (image, left, top) => {
  const pixel = await sharp(image)
    .extract({left, top, width: 1, height: 1})
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
};
