import {withTransaction} from '../../db/withTransaction.js';
import {
  anonymizeActivity,
  recordActivity,
} from '../../resources/activity/repository.js';
import {
  lockItem,
  purgeItem,
} from '../../resources/contentItems/editingRepository.js';
import {
  listSnapshots,
  SHARED_UNIT,
} from '../../resources/contentItems/historyRepository.js';
import {listItemsDeletedBefore} from '../../resources/contentItems/listRepository.js';
import {removeUnusedMedia} from '../../resources/media/removeMedia.js';
import {getContentType} from './contentTypes.js';

export const RETENTION_DAYS = 30;

const DAY_MS = 86_400_000;

/** An item that was deleted after the returned time can be restored. */
export const getRetentionStart = now => new Date(now - RETENTION_DAYS * DAY_MS);

/**
 * Removes every trace of an item's content, and each file that it has ever used
 * and nothing else uses. Returns the files that remain, with their usage.
 */
export const eraseItem = async (
  {config, pool},
  {contentType, id, actor, reason, now},
) => {
  const title = `A ${contentType.section.noun}`;
  const mediaPaths = await withTransaction(pool, async client => {
    if (!(await lockItem(client, id))) {
      return [];
    }
    const snapshots = await listSnapshots(client, {
      itemId: id,
      unit: SHARED_UNIT,
    });
    await anonymizeActivity(client, {itemId: id, title});
    await purgeItem(client, id);
    await recordActivity(client, {
      actor,
      action: 'erased',
      subject: contentType.subject,
      title,
      detail: reason,
      now,
    });
    return snapshots.flatMap(contentType.listMediaPaths);
  });
  const remainingMedia = await removeUnusedMedia({config, pool}, mediaPaths);
  for (const {media} of remainingMedia) {
    await recordActivity(pool, {
      actor,
      action: 'kept',
      subject: 'Media',
      title: `${media.originalName}, of an erased ${contentType.section.noun}`,
      detail: media.path,
      now,
    });
  }
  return remainingMedia;
};

/** Removes the deleted items that can no longer be restored. */
export const purgeDeletedItems = async (pool, now, config) => {
  const items = await listItemsDeletedBefore(pool, getRetentionStart(now));
  for (const {id, type} of items) {
    const contentType = getContentType(type);
    if (contentType.isErasable) {
      const reason = `${RETENTION_DAYS} days after its deletion`;
      await eraseItem(
        {config, pool},
        {contentType, id, actor: null, reason, now},
      );
    } else {
      await purgeItem(pool, id);
    }
  }
};
