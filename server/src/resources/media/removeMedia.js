import {rm} from 'node:fs/promises';
import {anonymizeMediaActivity} from '../activity/repository.js';
import {findMediaUsage} from '../contentItems/usageRepository.js';
import {
  MediaDirectoryError,
  withMediaDirectoryError,
} from './MediaDirectoryError.js';
import {listRenditionPaths, resolveMediaFile} from './mediaFiles.js';
import {
  deleteMedia,
  findMediaByPaths,
  listUnusedPaths,
  withMediaLock,
} from './repository.js';

/**
 * Deletes the library entry with all its renditions. The entry stays if a file
 * does, so that nothing is public without being listed. A foreign key rejects
 * the deletion of an entry that is in use. Throws a MediaDirectoryError.
 */
export const removeMedia = ({config, pool}, mediaPath) =>
  withMediaLock(pool, async client => {
    const media = await deleteMedia(client, mediaPath);
    // Two different images can share a smaller rendition.
    const paths = media
      ? await listUnusedPaths(client, listRenditionPaths(media))
      : [];
    for (const unusedPath of paths) {
      await withMediaDirectoryError(() =>
        rm(resolveMediaFile(config, unusedPath), {force: true}),
      );
    }
  });

/**
 * Erases those of `paths` that nothing uses, with their names in Activity, and
 * returns the entries that remain. One without any usage remains because the
 * directory is not writable.
 *
 * @returns {Promise<{media: import('./repository.js').Media,
 *   usage: import('../contentItems/usageRepository.js').Usage}[]>}
 */
export const removeUnusedMedia = async (dependencies, paths) => {
  const {pool} = dependencies;
  const remainingEntries = [];
  for (const media of (await findMediaByPaths(pool, paths)).values()) {
    const usage = await findMediaUsage(pool, media.path);
    if (usage.totalCount > 0) {
      remainingEntries.push({media, usage});
      continue;
    }
    try {
      await removeMedia(dependencies, media.path);
      await anonymizeMediaActivity(pool, media.path);
    } catch (error) {
      if (!(error instanceof MediaDirectoryError)) {
        throw error;
      }
      remainingEntries.push({media, usage});
    }
  }
  return remainingEntries;
};
