import {MediaDirectoryError} from '../../resources/media/MediaDirectoryError.js';
import {
  moveRenditions,
  resolveMediaFile,
} from '../../resources/media/mediaFiles.js';
import {
  leaseMediaUpgrade,
  saveMediaUpgrade,
  withMediaLock,
} from '../../resources/media/repository.js';
import {withTemporaryDirectory} from '../../resources/media/temporaryDirectory.js';
import {runJob} from '../jobs/runJob.js';

const RETRY_DELAY_MS = 30 * 60 * 1000;

const upgradeEntry = ({config, pool, clock}, storedMedia, signal) =>
  withTemporaryDirectory({config, clock}, async outputDirectory => {
    const storedPath = resolveMediaFile(config, storedMedia.path);
    const fields = await runJob({
      name: 'prepareMediaUpgrade',
      options: {kind: storedMedia.kind, storedPath, outputDirectory},
      signal,
    });
    const media = {...storedMedia, ...fields};
    await withMediaLock(pool, async client => {
      if (await saveMediaUpgrade(client, media)) {
        await moveRenditions(config, media, outputDirectory);
      }
    });
  });

/**
 * Adds display renditions and measurements to the entries that version 1.0.0
 * stored, newest first. Instances share the work, and a later call retries an
 * entry that failed. Throws a MediaDirectoryError.
 *
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {AbortSignal} signal
 */
export const upgradeStoredMedia = async (dependencies, signal) => {
  const {pool, clock, logger} = dependencies;
  const startedAt = clock.now();
  while (!signal.aborted) {
    const media = await leaseMediaUpgrade(pool, {
      now: startedAt,
      retryAt: new Date(clock.now().getTime() + RETRY_DELAY_MS),
    });
    if (!media) {
      return;
    }
    try {
      await upgradeEntry(dependencies, media, signal);
    } catch (error) {
      if (error instanceof MediaDirectoryError) {
        throw error;
      }
      logger.warn(
        {path: media.path, reason: error.message},
        'media upgrade postponed',
      );
    }
  }
};
