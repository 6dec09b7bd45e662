import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {rename} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

export const resolveMediaFile = (config, mediaPath) =>
  path.join(config.mediaDirectory, path.basename(mediaPath));

/** @param {import('./repository.js').Media} media */
export const listRenditionPaths = media =>
  [
    media.path,
    media.displayPath,
    media.previewPath,
    media.thumbnailPath,
  ].filter(Boolean);

/** Names the file by the hash of its content, and returns its media path. */
export const renameByHash = async filePath => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  const {dir, ext} = path.parse(filePath);
  const fileName = hash.digest('hex').slice(0, 32) + ext;
  await rename(filePath, path.join(dir, fileName));
  return `/media/${fileName}`;
};

/** Moves those renditions of `media` that are in `directory` to the media directory. */
export const moveRenditions = async (config, media, directory) => {
  for (const mediaPath of listRenditionPaths(media)) {
    const filePath = path.join(directory, path.basename(mediaPath));
    if (existsSync(filePath)) {
      await rename(filePath, resolveMediaFile(config, mediaPath));
    }
  }
};
