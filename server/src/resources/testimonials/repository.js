import {selectIsoTime} from '../../db/selectIsoTime.js';
import {listPublishedVersions} from '../contentItems/publishedRepository.js';
import {ITEMS_WITH_ORIGINAL} from '../contentItems/repository.js';

/** @type {import('../contentItems/publishedRepository.js').PublishedList} */
const TESTIMONIAL_LIST = {
  type: 'testimonial',
  selectSql: `
    SELECT version.id, version.lang, version.fields ->> 'text' AS text,
      original.fields ->> 'text' AS "originalText", original.lang AS "originalLang",
      ARRAY(
        SELECT product_id FROM testimonial_products
        WHERE item_id = version.item_id ORDER BY position
      ) AS "productIds",
      photo_paths AS "photoUrls",
      ARRAY(
        SELECT (SELECT display_path FROM media WHERE path = photo_path)
        FROM unnest(photo_paths) photo_path
      ) AS "photoDisplayUrls",
      first_photo.thumbnail_path AS "thumbnailUrl",
      ${selectIsoTime('version.published_at')} AS "publishedAt"
    FROM ${ITEMS_WITH_ORIGINAL}
    JOIN testimonials ON testimonials.item_id = item.id
    LEFT JOIN media first_photo ON first_photo.path = photo_paths[1]
    WHERE item.id = version.item_id`,
  filters: {
    // The array is a subquery so that PostgreSQL reuses its plan, as in buildPageLimit.
    productIds: placeholder => `EXISTS (
      SELECT FROM testimonial_products
      WHERE item_id = version.item_id
        AND product_id = ANY (ARRAY(SELECT unnest(${placeholder}::uuid[]))))`,
  },
};

export const listPublishedTestimonials = (pool, query) =>
  listPublishedVersions(pool, TESTIMONIAL_LIST, query);
