import {buildPage, buildPageLimit} from '../../db/pagination.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';

/** With `productIds`, lists the testimonials that have any of those products. */
export const listPublishedTestimonials = async (
  pool,
  {lang, productIds, searchTerms, pageKey, limit},
) => {
  // pg parses JSON much faster than it parses PostgreSQL arrays.
  const {rows} = await pool.query({
    name: 'listPublishedTestimonials',
    text: `
      SELECT version.id, version.lang, version.fields ->> 'text' AS text,
        original.fields ->> 'text' AS "originalText", original.lang AS "originalLang",
        to_json(ARRAY(
          SELECT product_id FROM testimonial_products
          WHERE item_id = version.item_id ORDER BY position
        )) AS "productIds",
        to_json(photo_paths) AS "photoUrls",
        first_photo.thumbnail_path AS "thumbnailUrl",
        ${selectIsoTime('version.published_at')} AS "publishedAt"
      FROM content_versions version
      JOIN content_items item ON item.id = version.item_id
      JOIN testimonials ON testimonials.item_id = version.item_id
      JOIN content_versions original
        ON original.item_id = version.item_id AND original.lang = original_lang
      LEFT JOIN media first_photo ON first_photo.path = photo_paths[1]
      WHERE version.type = 'testimonial' AND version.is_ready AND version.lang = $1
        AND (version.published_at, version.id) < ($2, $3)
        AND NOT EXISTS (
          SELECT FROM unnest($4::text[]) term WHERE strpos(version.search_text, term) = 0
        )
        AND ($5::uuid[] IS NULL OR EXISTS (
          SELECT FROM testimonial_products
          WHERE item_id = version.item_id AND product_id = ANY ($5)
        ))
      ORDER BY version.published_at DESC, version.id DESC
      ${buildPageLimit('$6')}`,
    values: [
      lang,
      pageKey.publishedAt,
      pageKey.id,
      searchTerms,
      productIds,
      limit,
    ],
  });
  return buildPage(rows, limit);
};
