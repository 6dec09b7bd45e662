import {rm} from 'node:fs/promises';
import path from 'node:path';
import {deleteMedia, listUnusedPaths, withMediaLock} from './repository.js';

export const resolveMediaFile = (config, mediaPath) =>
  path.join(config.mediaDirectory, path.basename(mediaPath));

/**
 * Deletes the library entry, then its files. A foreign key refuses the
 * deletion of an entry that is in use.
 *
 * @param {import('./repository.js').Media} media
 */
export const removeMedia = async ({config, pool}, media) => {
  await deleteMedia(pool, media.path);
  await withMediaLock(pool, async client => {
    // Two different images can have the same thumbnail file.
    const paths = [media.path, media.thumbnailPath].filter(Boolean);
    for (const unusedPath of await listUnusedPaths(client, paths)) {
      await rm(resolveMediaFile(config, unusedPath), {force: true});
    }
  });
};
