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

/**
 * A repeated upload has the same path; it moves to the top of the library.
 *
 * @param {Media} media
 */
export const saveMedia = (pool, media, now) =>
  pool.query(
    `INSERT INTO media
       (path, kind, thumbnail_path, original_name, width, height, byte_size, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (path) DO UPDATE SET original_name = $4, created_at = $8`,
    [
      media.path,
      media.kind,
      media.thumbnailPath,
      media.originalName,
      media.width,
      media.height,
      media.byteSize,
      now,
    ],
  );
