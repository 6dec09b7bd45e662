import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {renameByHash} from '../mediaFiles.js';
import {renderBitmap} from './bitmap.js';
import {decodeImage} from './decodeImage.js';
import {measureBitmap} from './measureBitmap.js';
import {
  encodeDisplayRenditions,
  encodeLibraryRenditions,
} from './renditions.js';

const writeRendition = async ({content, extension}, outputDirectory) => {
  const filePath = path.join(outputDirectory, `rendition.${extension}`);
  await writeFile(filePath, content);
  return renameByHash(filePath);
};

const prepareDisplayFields = async (bitmap, outputDirectory) => {
  const geometry = measureBitmap(bitmap);
  const {display, preview} = await encodeDisplayRenditions(bitmap, geometry);
  return {
    displayPath: await writeRendition(display, outputDirectory),
    previewPath: await writeRendition(preview, outputDirectory),
    width: bitmap.width,
    height: bitmap.height,
    geometry,
  };
};

export const prepareUpload = async (sourcePath, outputDirectory) => {
  const bitmap = await decodeImage(sourcePath, outputDirectory);
  const displayFields = await prepareDisplayFields(bitmap, outputDirectory);
  const {fullSize, thumbnail} = await encodeLibraryRenditions(
    bitmap,
    displayFields.geometry,
  );
  return {
    path: await writeRendition(fullSize, outputDirectory),
    thumbnailPath: await writeRendition(thumbnail, outputDirectory),
    byteSize: fullSize.content.length,
    ...displayFields,
  };
};

export const prepareUpgrade = async (storedPath, outputDirectory) =>
  prepareDisplayFields(await renderBitmap(sharp(storedPath)), outputDirectory);
