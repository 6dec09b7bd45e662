import {withTransaction} from '../../db/withTransaction.js';
import {buildLikePatterns, buildSearchText} from '../../text/search.js';

/**
 * @typedef {object} Media
 * @property {string} path
 * @property {'image' | 'video'} kind
 * @property {string | null} thumbnailPath
 * @property {string} originalName
 * @property {number | null} width
 * @property {number | null} height
 * @property {number} byteSize
 */

const MEDIA_COLUMNS = `
  path, kind, thumbnail_path AS "thumbnailPath", original_name AS "originalName",
  width, height, byte_size AS "byteSize", created_at AS "createdAt"`;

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
 */
export const saveMedia = (pool, media, now) =>
  pool.query(
    `INSERT INTO media
       (path, kind, thumbnail_path, original_name, width, height, byte_size, created_at,
        search_name)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (path) DO UPDATE SET original_name = $4, created_at = $8, search_name = $9`,
    [
      media.path,
      media.kind,
      media.thumbnailPath,
      media.originalName,
      media.width,
      media.height,
      media.byteSize,
      now,
      buildSearchText(media.originalName),
    ],
  );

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

export const deleteMedia = (pool, mediaPath) =>
  pool.query('DELETE FROM media WHERE path = $1', [mediaPath]);

/** Returns those of `paths` that are neither an entry's file nor its thumbnail. */
export const listUnusedPaths = async (pool, paths) => {
  const {rows} = await pool.query(
    `SELECT candidate FROM unnest($1::text[]) candidate
     WHERE NOT EXISTS (SELECT FROM media WHERE candidate IN (path, thumbnail_path))`,
    [paths],
  );
  return rows.map(row => row.candidate);
};
