import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import libheif from 'libheif-js/wasm-bundle.js';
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

// libheif's bindings return an error instead of throwing it.
const unwrapResult = result => {
  if (result.code && result.code !== libheif.heif_error_code.heif_error_Ok) {
    throw new Error(`libheif: ${result.message}`);
  }
  return result;
};

/**
 * Returns upright pixels without their color profile. HeifDecoder would copy
 * them out of WebAssembly memory, which takes 400 MB more at 100 megapixels.
 */
const decodePrimaryImage = async content => {
  const context = libheif.heif_context_alloc();
  unwrapResult(libheif.heif_context_read_from_memory(context, content));
  const decodedImage = await libheif.heif_js_decode_image2(
    unwrapResult(libheif.heif_js_context_get_primary_image_handle(context)),
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma.heif_chroma_interleaved_RGBA,
  );
  const [{data, stride, width, height}] = unwrapResult(decodedImage).channels;
  const paddedBitmap = {pixels: data, width: stride / 4, height, channels: 4};
  return loadBitmap(paddedBitmap).extract({left: 0, top: 0, width, height});
};

/** libheif's memory is released when the job process ends. */
export const decodeHeic = async (
  sourcePath,
  {metadata, resizeOptions, temporaryDirectory},
) => {
  const image = await decodePrimaryImage(await readFile(sourcePath));
  const bitmap = await renderBitmap(image.resize(resizeOptions));
  if (!metadata.icc) {
    return bitmap;
  }
  const profilePath = path.join(temporaryDirectory, 'profile.icc');
  await writeFile(profilePath, metadata.icc);
  return convertToSrgb(bitmap, profilePath);
};
