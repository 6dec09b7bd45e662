import {withTransaction} from '../../db/withTransaction.js';
import {buildLikePatterns, buildSearchText} from '../../text/search.js';

/**
 * @typedef {object} Media
 * @property {string} path The full size.
 * @property {'image' | 'video'} kind
 * @property {string} displayPath At about a phone's width. Equal to `path` for a video.
 * @property {string | null} previewPath An image for link previews.
 * @property {string | null} thumbnailPath
 * @property {string} originalName
 * @property {number | null} width
 * @property {number | null} height
 * @property {object | null} geometry The ImageGeometry schema of openapi.yaml.
 * @property {number} byteSize
 */

const MEDIA_COLUMNS = `
  path, kind, display_path AS "displayPath", preview_path AS "previewPath",
  thumbnail_path AS "thumbnailPath", original_name AS "originalName",
  width, height, geometry, byte_size AS "byteSize", created_at AS "createdAt"`;

/**
 * Runs `callback` in a transaction, one at a time across all instances, so that
 * a deletion never removes the file of a concurrent upload of the same content.
 */
export const withMediaLock = (pool, callback) =>
  withTransaction(pool, async client => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('media files'))");
    return callback(client);
  });

/**
 * A repeated upload has the same path; it moves to the top of the library.
 *
 * @param {Media} media
 * @returns {Promise<Media>}
 */
export const saveMedia = async (pool, media, now) => {
  const {rows} = await pool.query(
    `INSERT INTO media
       (original_name, search_name, created_at, path, kind, display_path, preview_path,
        thumbnail_path, width, height, geometry, byte_size)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (path) DO UPDATE SET original_name = $1, search_name = $2, created_at = $3
     RETURNING ${MEDIA_COLUMNS}`,
    [
      media.originalName,
      buildSearchText(media.originalName),
      now,
      media.path,
      media.kind,
      media.displayPath,
      media.previewPath,
      media.thumbnailPath,
      media.width,
      media.height,
      media.geometry,
      media.byteSize,
    ],
  );
  return rows[0];
};

/** @returns {Promise<Map<string, Media>>} The existing entries of `paths`, by path. */
export const findMediaByPaths = async (pool, paths) => {
  const {rows} = await pool.query(
    `SELECT ${MEDIA_COLUMNS} FROM media WHERE path = ANY ($1)`,
    [paths],
  );
  return new Map(rows.map(media => [media.path, media]));
};

/** Lists one page of the library, newest first, with the count of each kind. */
export const listMedia = async (pool, {kind, searchTerms, limit, offset}) => {
  const patterns = buildLikePatterns(searchTerms);
  const {rows: items} = await pool.query(
    `SELECT ${MEDIA_COLUMNS} FROM media
     WHERE search_name LIKE ALL ($1) AND ($2::text IS NULL OR kind = $2)
     ORDER BY created_at DESC, path LIMIT $3 OFFSET $4`,
    [patterns, kind, limit, offset],
  );
  const {
    rows: [counts],
  } = await pool.query(
    `SELECT count(*)::integer AS all,
       count(*) FILTER (WHERE kind = 'image')::integer AS image,
       count(*) FILTER (WHERE kind = 'video')::integer AS video
     FROM media WHERE search_name LIKE ALL ($1)`,
    [patterns],
  );
  return {items, counts, totalCount: counts[kind ?? 'all']};
};

/** @returns {Promise<Media | undefined>} */
export const deleteMedia = async (pool, mediaPath) => {
  const {rows} = await pool.query(
    `DELETE FROM media WHERE path = $1 RETURNING ${MEDIA_COLUMNS}`,
    [mediaPath],
  );
  return rows[0];
};

/** Returns those of `paths` that are no entry's rendition. */
export const listUnusedPaths = async (pool, paths) => {
  const {rows} = await pool.query(
    `SELECT candidate FROM unnest($1::text[]) candidate
     WHERE NOT EXISTS (
       SELECT FROM media WHERE candidate IN (path, display_path, preview_path, thumbnail_path)
     )`,
    [paths],
  );
  return rows.map(row => row.candidate);
};

/**
 * Takes the newest entry whose upgrade is due at `now`. No instance takes it
 * again before `retryAt`.
 *
 * @returns {Promise<Media | undefined>}
 */
export const leaseMediaUpgrade = async (pool, {now, retryAt}) => {
  const {rows} = await pool.query(
    `UPDATE media SET upgrade_due_at = $2
     WHERE path = (
       SELECT path FROM media WHERE upgrade_due_at <= $1
       ORDER BY created_at DESC LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING ${MEDIA_COLUMNS}`,
    [now, retryAt],
  );
  return rows[0];
};

/** Returns false when the entry was deleted or upgraded meanwhile. */
export const saveMediaUpgrade = async (pool, media) => {
  const {path, displayPath, previewPath, width, height, geometry} = media;
  const {rowCount} = await pool.query(
    `UPDATE media SET display_path = $2, preview_path = $3, width = $4, height = $5,
       geometry = $6, upgrade_due_at = NULL
     WHERE path = $1 AND upgrade_due_at IS NOT NULL`,
    [path, displayPath, previewPath, width, height, geometry],
  );
  return rowCount > 0;
};
