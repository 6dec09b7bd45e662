import {RevisionConflictError} from '../../db/errors.js';

/**
 * Inserts or updates the item's own row, which stays locked until the
 * transaction ends. Throws a RevisionConflictError unless `item.revision`
 * directly follows the stored one.
 *
 * @param {import('./repository.js').ContentItem} item
 */
export const writeItem = async (client, item, now) => {
  const {shared} = item;
  const statement =
    item.revision === 1
      ? `INSERT INTO content_items
           (id, revision, type, published_at, planned_at, deleted_at, updated_at,
            original_lang, audience, time_zone, notify_readers)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT DO NOTHING`
      : `UPDATE content_items
         SET revision = $2, published_at = $4, planned_at = $5, deleted_at = $6,
             updated_at = $7, original_lang = $8, audience = $9, time_zone = $10,
             notify_readers = $11
         WHERE id = $1 AND revision = $2 - 1 AND type = $3`;
  const {rowCount} = await client.query(statement, [
    item.id,
    item.revision,
    item.type,
    item.publishedAt ?? 'infinity',
    item.publishedAt ? null : shared.publishAt,
    item.deletedAt,
    now,
    shared.originalLang,
    shared.audience,
    shared.timeZone,
    shared.notifyReaders,
  ]);
  if (rowCount === 0) {
    throw new RevisionConflictError({id: item.id, revision: item.revision - 1});
  }
};

/** A version keeps its ID for good, because readers' saved items and downloads hold it. */
export const writeVersion = (
  client,
  {itemId, lang, version, analysis, updatedBy, now},
) =>
  client.query(
    `INSERT INTO content_versions
       (id, item_id, published_at, type, lang, is_ready, source_revision, updated_at,
        updated_by, title, summary, topic, media_paths, search_text, fields)
     SELECT
       coalesce(
         (SELECT version_id FROM content_snapshots
          WHERE item_id = $1 AND unit = $2 ORDER BY revision LIMIT 1),
         gen_random_uuid()),
       id, published_at, type, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12
     FROM content_items WHERE id = $1
     ON CONFLICT (item_id, lang) DO UPDATE SET
       is_ready = $3, source_revision = $4, updated_at = $5, updated_by = $6, title = $7,
       summary = $8, topic = $9, media_paths = $10, search_text = $11, fields = $12`,
    [
      itemId,
      lang,
      version.isReady,
      version.sourceRevision,
      now,
      updatedBy,
      analysis.title,
      analysis.summary,
      analysis.topic,
      analysis.mediaPaths,
      analysis.searchText,
      version.fields,
    ],
  );

export const deleteVersion = (client, {itemId, lang}) =>
  client.query(
    'DELETE FROM content_versions WHERE item_id = $1 AND lang = $2',
    [itemId, lang],
  );

/** Records that the item uses `sharedPaths` and the media of its versions. */
export const replaceMediaReferences = async (client, itemId, sharedPaths) => {
  await client.query('DELETE FROM content_media WHERE item_id = $1', [itemId]);
  await client.query(
    `INSERT INTO content_media (item_id, media_path)
     SELECT $1, path FROM media
     WHERE path = ANY (
       $2 || ARRAY(SELECT unnest(media_paths) FROM content_versions WHERE item_id = $1))`,
    [itemId, sharedPaths],
  );
};

/** Blocks concurrent saves until the transaction ends. Returns false for an unknown item. */
export const lockItem = async (client, id) => {
  const {rowCount} = await client.query(
    'SELECT FROM content_items WHERE id = $1 FOR UPDATE',
    [id],
  );
  return rowCount > 0;
};

/** Removes an item's rows for good, its history included. */
export const purgeItem = (client, id) =>
  client.query('DELETE FROM content_items WHERE id = $1', [id]);
