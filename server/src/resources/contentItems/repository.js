import {RevisionConflictError} from '../../db/errors.js';
import {withTransaction} from '../../db/withTransaction.js';
import {planNotification} from '../notifications/repository.js';

/**
 * The fields that every content type has.
 *
 * @typedef {object} ContentItem
 * @property {string} [id] Absent for a new item.
 * @property {number} [revision] The revision that an update is based on.
 * @property {Date | null} publishedAt Null for a draft; a future time schedules the item.
 * @property {Date | null} [plannedAt] The publication time entered on a draft.
 * @property {string} timeZone
 * @property {boolean} notifyReaders
 */

const listColumnValues = (item, now) => [
  item.publishedAt ?? 'infinity',
  item.plannedAt,
  item.timeZone,
  item.notifyReaders,
  now,
];

const insertItem = async (client, {type, item, now}) => {
  const {rows} = await client.query(
    `INSERT INTO content_items
       (published_at, planned_at, time_zone, notify_readers, updated_at, type)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id, revision`,
    [...listColumnValues(item, now), type],
  );
  return rows[0];
};

const updateItem = async (client, {type, item, now}) => {
  const {rows} = await client.query(
    `UPDATE content_items
     SET published_at = $1, planned_at = $2, time_zone = $3, notify_readers = $4,
         updated_at = $5, revision = revision + 1
     WHERE type = $6 AND id = $7 AND revision = $8
     RETURNING id, revision`,
    [...listColumnValues(item, now), type, item.id, item.revision],
  );
  if (rows.length === 0) {
    throw new RevisionConflictError(item);
  }
  return rows[0];
};

const replaceMediaReferences = async (client, itemId, mediaPaths) => {
  await client.query('DELETE FROM content_media WHERE item_id = $1', [itemId]);
  await client.query(
    `INSERT INTO content_media (item_id, media_path)
     SELECT $1, path FROM media WHERE path = ANY ($2)`,
    [itemId, mediaPaths],
  );
};

/**
 * Inserts or updates an item, its media references and its notification in one
 * transaction. Throws a RevisionConflictError when `item.revision` is stale.
 *
 * @param {import('pg').Pool} pool
 * @param {{type: string, item: ContentItem, mediaPaths?: string[], now: Date}} options
 * @param {(client: import('pg').PoolClient, itemId: string) => Promise<void>} writeTypeRows
 *   Writes the rows of the content type's own tables.
 * @returns {Promise<{id: string, revision: number}>}
 */
export const saveContentItem = (
  pool,
  {type, item, mediaPaths = [], now},
  writeTypeRows,
) =>
  withTransaction(pool, async client => {
    const writeItem = item.id ? updateItem : insertItem;
    const savedItem = await writeItem(client, {type, item, now});
    await writeTypeRows(client, savedItem.id);
    await replaceMediaReferences(client, savedItem.id, mediaPaths);
    await planNotification(client, {itemId: savedItem.id, now});
    return savedItem;
  });

/** Turns a published or scheduled item into a draft that keeps its publication time. */
export const unpublishContentItem = (pool, {id, now}) =>
  withTransaction(pool, async client => {
    await client.query(
      `UPDATE content_items
       SET published_at = 'infinity', planned_at = published_at, updated_at = $2,
           revision = revision + 1
       WHERE id = $1 AND isfinite(published_at)`,
      [id, now],
    );
    await planNotification(client, {itemId: id, now});
  });

export const deleteContentItem = (pool, id) =>
  pool.query('DELETE FROM content_items WHERE id = $1', [id]);
