import {selectIsoTime} from '../../db/selectIsoTime.js';
import {listPublishedVersions} from '../contentItems/publishedRepository.js';

/** @type {import('../contentItems/publishedRepository.js').PublishedList} */
const TESTIMONIAL_LIST = {
  type: 'testimonial',
  // pg parses JSON much faster than it parses PostgreSQL arrays.
  selectSql: `
    SELECT version.id, version.lang, version.fields ->> 'text' AS text,
      original.fields ->> 'text' AS "originalText", original.lang AS "originalLang",
      to_json(ARRAY(
        SELECT product_id FROM testimonial_products
        WHERE item_id = version.item_id ORDER BY position
      )) AS "productIds",
      to_json(photo_paths) AS "photoUrls",
      to_json(ARRAY(
        SELECT (SELECT display_path FROM media WHERE path = photo_path)
        FROM unnest(photo_paths) photo_path
      )) AS "photoDisplayUrls",
      first_photo.thumbnail_path AS "thumbnailUrl",
      ${selectIsoTime('version.published_at')} AS "publishedAt"
    FROM content_versions version
    JOIN content_items item ON item.id = version.item_id
    JOIN testimonials ON testimonials.item_id = version.item_id
    JOIN content_versions original
      ON original.item_id = version.item_id AND original.lang = original_lang
    LEFT JOIN media first_photo ON first_photo.path = photo_paths[1]`,
  filters: {
    productIds: placeholder => `EXISTS (
      SELECT FROM testimonial_products
      WHERE item_id = version.item_id AND product_id = ANY (${placeholder}))`,
  },
};

export const listPublishedTestimonials = (pool, query) =>
  listPublishedVersions(pool, TESTIMONIAL_LIST, query);
