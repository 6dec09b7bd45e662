import {createHash, randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {copyFile, mkdir, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {saveMedia} from './repository.js';

const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_PIXELS = 480;

const hashFile = async filePath => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex').slice(0, 32);
};

/** Lets `writeFile` fill a hidden file, then renames that to its content hash. */
const writeHashedFile = async (mediaDirectory, extension, writeFile) => {
  const temporaryPath = path.join(mediaDirectory, `.${randomUUID()}`);
  try {
    const dimensions = await writeFile(temporaryPath);
    const fileName = `${await hashFile(temporaryPath)}.${extension}`;
    const {size} = await stat(temporaryPath);
    await rename(temporaryPath, path.join(mediaDirectory, fileName));
    return {
      path: `/media/${fileName}`,
      byteSize: size,
      width: dimensions?.width ?? null,
      height: dimensions?.height ?? null,
    };
  } finally {
    await rm(temporaryPath, {force: true});
  }
};

const writeImage = async (mediaDirectory, sourcePath) => {
  const {isOpaque} = await sharp(sourcePath).stats();
  const writeRendition = size =>
    writeHashedFile(mediaDirectory, isOpaque ? 'jpg' : 'png', targetPath => {
      // sharp writes no metadata unless asked to.
      const image = sharp(sourcePath)
        .autoOrient()
        .resize(size, size, {fit: 'inside', withoutEnlargement: true});
      return (isOpaque ? image.jpeg({mozjpeg: true}) : image.png()).toFile(
        targetPath,
      );
    });

  const fullSize = await writeRendition(FULL_SIZE_PIXELS);
  const thumbnail = await writeRendition(THUMBNAIL_PIXELS);
  return {...fullSize, kind: 'image', thumbnailPath: thumbnail.path};
};

const writeVideo = async (mediaDirectory, sourcePath) => {
  const video = await writeHashedFile(mediaDirectory, 'mp4', targetPath =>
    copyFile(sourcePath, targetPath),
  );
  return {...video, kind: 'video', thumbnailPath: null};
};

/**
 * Adds the file at `sourcePath` to the media library.
 *
 * @returns {Promise<import('./repository.js').Media>}
 */
export const storeMedia = async (
  {config, pool, clock},
  {sourcePath, originalName},
) => {
  await mkdir(config.mediaDirectory, {recursive: true});
  const fileType = await fileTypeFromFile(sourcePath);
  const writeFiles = fileType?.mime === 'video/mp4' ? writeVideo : writeImage;
  const media = {
    ...(await writeFiles(config.mediaDirectory, sourcePath)),
    originalName,
  };
  await saveMedia(pool, media, clock.now());
  return media;
};
