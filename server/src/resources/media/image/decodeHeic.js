import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import heicDecode from 'heic-decode';
import sharp from 'sharp';
import {loadBitmap, renderBitmap} from './bitmap.js';

// withIccProfile converts pixels to a profile. To declare the profile that they
// already have, they replace the pixels of an image that carries it.
const convertToSrgb = async (bitmap, profilePath) => {
  const {pixels, ...raw} = bitmap;
  const carrier = await loadBitmap(bitmap)
    .withIccProfile(profilePath)
    .png({compressionLevel: 0})
    .toBuffer();
  const taggedImage = await sharp(carrier)
    .keepIccProfile()
    .composite([{input: pixels, raw, blend: 'source'}])
    .png({compressionLevel: 0})
    .toBuffer();
  return renderBitmap(sharp(taggedImage));
};

/** heic-decode returns upright pixels without their color profile. */
export const decodeHeic = async (
  sourcePath,
  {metadata, resizeOptions, temporaryDirectory},
) => {
  const {data, width, height} = await heicDecode({
    buffer: await readFile(sourcePath),
  });
  const bitmap = await renderBitmap(
    loadBitmap({pixels: data, width, height, channels: 4}).resize(
      resizeOptions,
    ),
  );
  if (!metadata.icc) {
    return bitmap;
  }
  const profilePath = path.join(temporaryDirectory, 'profile.icc');
  await writeFile(profilePath, metadata.icc);
  return convertToSrgb(bitmap, profilePath);
};
