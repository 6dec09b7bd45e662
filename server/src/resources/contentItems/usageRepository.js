/**
 * The first records that refer to a product or a media file, and the count of all.
 *
 * @typedef {object} Usage
 * @property {{type: string, id: string, title: string}[]} records
 * @property {number} totalCount
 */

/** `referenceSql` selects the type and id of each record that refers to $1. */
const findUsage = async (pool, referenceSql, key) => {
  const {rows} = await pool.query(
    `SELECT type, id, "totalCount",
       coalesce(products.name, get_content_title(id)) AS title
     FROM (
       SELECT type, id, count(*) OVER ()::integer AS "totalCount"
       FROM (${referenceSql}) reference
       ORDER BY type, id LIMIT 8
     ) first_references
     LEFT JOIN products USING (id)
     ORDER BY type, title`,
    [key],
  );
  return {records: rows, totalCount: rows[0]?.totalCount ?? 0};
};

/** @returns {Promise<Usage>} */
export const findMediaUsage = (pool, mediaPath) =>
  findUsage(
    pool,
    `SELECT type, id FROM content_media JOIN content_items ON id = item_id
     WHERE media_path = $1
     UNION ALL
     SELECT 'product', id FROM products WHERE image_path = $1`,
    mediaPath,
  );

/** @returns {Promise<Usage>} */
export const findProductUsage = (pool, productId) =>
  findUsage(
    pool,
    `SELECT 'testimonial' AS type, item_id AS id FROM testimonial_products
     WHERE product_id = $1`,
    productId,
  );
