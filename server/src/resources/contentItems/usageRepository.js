import {ITEMS_WITH_ORIGINAL} from './repository.js';

/**
 * The first records that refer to a product or a media file, and the count of all.
 *
 * @typedef {object} Usage
 * @property {{type: string, id: string, title: string, isDeleted: boolean}[]} records
 * @property {number} totalCount
 */

/**
 * `referenceSql` selects the type, id and name of each record that refers to $1.
 * The name of a content item is NULL.
 */
const findUsage = async (pool, referenceSql, key) => {
  const {rows} = await pool.query(
    `SELECT record.type, record.id, coalesce(name, original.title) AS title,
       deleted_at IS NOT NULL AS "isDeleted", "totalCount"
     FROM (
       SELECT *, count(*) OVER ()::integer AS "totalCount"
       FROM (${referenceSql}) reference (type, id, name)
       ORDER BY type, id LIMIT 8
     ) record
     LEFT JOIN (${ITEMS_WITH_ORIGINAL})
       ON item.id = CASE WHEN name IS NULL THEN record.id::uuid END
     ORDER BY type, title`,
    [key],
  );
  return {records: rows, totalCount: rows[0]?.totalCount ?? 0};
};

/** @returns {Promise<Usage>} */
export const findMediaUsage = (pool, mediaPath) =>
  findUsage(
    pool,
    `SELECT type, id::text, NULL FROM content_media JOIN content_items ON id = item_id
     WHERE media_path = $1
     UNION ALL
     SELECT 'product', id::text, name FROM products WHERE image_path = $1
     UNION ALL
     SELECT 'member', member_id, display_name FROM profiles WHERE photo_url LIKE '%' || $1`,
    mediaPath,
  );

/** @returns {Promise<Usage>} */
export const findProductUsage = (pool, productId) =>
  findUsage(
    pool,
    `SELECT 'testimonial', item_id, NULL FROM testimonial_products WHERE product_id = $1`,
    productId,
  );
