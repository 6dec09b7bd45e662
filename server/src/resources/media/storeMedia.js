import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {rename, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {detectMediaKind} from './detectMediaKind.js';
import {resolveMediaFile} from './mediaFiles.js';
import {removeVideoMetadata} from './mp4/removeVideoMetadata.js';
import {saveMedia, withMediaLock} from './repository.js';
import {withTemporaryDirectory} from './temporaryDirectory.js';

/** Describes a finished temporary file, with the media path of its content hash. */
const describeFile = async (temporaryPath, extension) => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(temporaryPath), hash);
  return {
    temporaryPath,
    mediaPath: `/media/${hash.digest('hex').slice(0, 32)}.${extension}`,
    byteSize: (await stat(temporaryPath)).size,
  };
};

const prepareImage = async (sourcePath, directory) => {
  // Imported on demand: sharp takes over 10 MB, and only images need it.
  const {renderImage} = await import('./renderImage.js');
  const {width, height, extension, ...renditions} =
    await renderImage(sourcePath);
  const writeRendition = async name => {
    const temporaryPath = path.join(directory, name);
    await writeFile(temporaryPath, renditions[name]);
    return describeFile(temporaryPath, extension);
  };
  return {
    width,
    height,
    files: [
      await writeRendition('fullSize'),
      await writeRendition('thumbnail'),
    ],
  };
};

const prepareVideo = async (sourcePath, directory) => {
  const temporaryPath = path.join(directory, 'video');
  await writeFile(temporaryPath, createReadStream(sourcePath));
  await removeVideoMetadata(temporaryPath);
  return {
    width: null,
    height: null,
    files: [await describeFile(temporaryPath, 'mp4')],
  };
};

/**
 * Adds the file at `sourcePath` to the media library, without its metadata.
 * Throws an InvalidMediaError for a file that is unsupported, corrupt or too large.
 *
 * @returns {Promise<import('./repository.js').Media>}
 */
export const storeMedia = async (
  {config, pool, clock},
  {sourcePath, originalName},
) => {
  const kind = await detectMediaKind(sourcePath);
  const prepareFiles = kind === 'video' ? prepareVideo : prepareImage;

  return withTemporaryDirectory({config, clock}, async directory => {
    const {files, width, height} = await prepareFiles(sourcePath, directory);
    const [fullSize, thumbnail] = files;
    const media = {
      path: fullSize.mediaPath,
      kind,
      thumbnailPath: thumbnail?.mediaPath ?? null,
      originalName,
      width,
      height,
      byteSize: fullSize.byteSize,
    };
    await withMediaLock(pool, async client => {
      await saveMedia(client, media, clock.now());
      for (const {temporaryPath, mediaPath} of files) {
        await rename(temporaryPath, resolveMediaFile(config, mediaPath));
      }
    });
    return media;
  });
};
