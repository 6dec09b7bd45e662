import {moveRenditions} from './mediaFiles.js';
import {prepareMedia} from './prepareMedia.js';
import {saveMedia, withMediaLock} from './repository.js';
import {withTemporaryDirectory} from './temporaryDirectory.js';

/**
 * Adds the file at `sourcePath` to the media library, without its metadata.
 * Throws an InvalidMediaError or a MediaDirectoryError.
 *
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {object} upload
 * @param {string} upload.sourcePath
 * @param {string} upload.originalName
 * @param {typeof prepareMedia} [upload.prepareFiles] The server runs it in a job process.
 * @returns {Promise<import('./repository.js').Media>}
 */
export const storeMedia = (
  {config, pool, clock},
  {sourcePath, originalName, prepareFiles = prepareMedia},
) =>
  withTemporaryDirectory({config, clock}, async outputDirectory => {
    const fields = await prepareFiles({sourcePath, outputDirectory});
    return withMediaLock(pool, async client => {
      const media = await saveMedia(
        client,
        {...fields, originalName},
        clock.now(),
      );
      await moveRenditions(config, media, outputDirectory);
      return media;
    });
  });
