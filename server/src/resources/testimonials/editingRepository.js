import {buildSearchText} from '../../text/search.js';
import {
  findContentItem,
  listContentItems,
} from '../contentItems/readingRepository.js';
import {saveContentItem} from '../contentItems/repository.js';

/**
 * `versions` includes the original text, under `originalLang`.
 *
 * @typedef {import('../contentItems/repository.js').ContentItem & {
 *   originalLang: string,
 *   productIds: string[],
 *   photoPaths: string[],
 *   versions: {lang: string, text: string}[],
 * }} TestimonialItem
 */

const replaceVersions = async (client, itemId, versions) => {
  await client.query(
    'DELETE FROM testimonial_versions WHERE item_id = $1 AND lang <> ALL ($2)',
    [itemId, versions.map(version => version.lang)],
  );
  for (const {lang, text} of versions) {
    await client.query(
      `INSERT INTO testimonial_versions (item_id, published_at, lang, text, search_text)
       SELECT id, published_at, $2, $3, $4 FROM content_items WHERE id = $1
       ON CONFLICT (item_id, lang) DO UPDATE SET text = $3, search_text = $4`,
      [itemId, lang, text, buildSearchText(text)],
    );
  }
};

const replaceProducts = async (client, itemId, productIds) => {
  await client.query('DELETE FROM testimonial_products WHERE item_id = $1', [
    itemId,
  ]);
  await client.query(
    `INSERT INTO testimonial_products (item_id, product_id, position)
     SELECT $1, product_id, position
     FROM unnest($2::uuid[]) WITH ORDINALITY AS product (product_id, position)`,
    [itemId, productIds],
  );
};

/** @param {TestimonialItem} item */
export const saveTestimonial = (pool, item, now) =>
  saveContentItem(
    pool,
    {type: 'testimonial', item, mediaPaths: item.photoPaths, now},
    async (client, itemId) => {
      await client.query(
        `INSERT INTO testimonials (item_id, original_lang, photo_paths)
         VALUES ($1, $2, $3)
         ON CONFLICT (item_id) DO UPDATE SET original_lang = $2, photo_paths = $3`,
        [itemId, item.originalLang, item.photoPaths],
      );
      await replaceVersions(client, itemId, item.versions);
      await replaceProducts(client, itemId, item.productIds);
    },
  );

export const findTestimonialItem = (pool, {id, now}) =>
  findContentItem(pool, {
    type: 'testimonial',
    id,
    now,
    detailSql: `
      SELECT original_lang AS "originalLang", photo_paths AS "photoPaths",
        ARRAY(
          SELECT product_id FROM testimonial_products
          WHERE item_id = item.id ORDER BY position
        ) AS "productIds",
        ARRAY(
          SELECT json_build_object('lang', lang, 'text', text)
          FROM testimonial_versions WHERE item_id = item.id
        ) AS versions
      FROM testimonials WHERE item_id = item.id`,
  });

export const listTestimonialItems = (pool, filter) =>
  listContentItems(pool, {
    type: 'testimonial',
    filter,
    searchSql: 'SELECT item_id, lang, search_text FROM testimonial_versions',
    detailSql: `
      SELECT first_photo.thumbnail_path AS "thumbnailPath",
        ARRAY(SELECT lang FROM testimonial_versions WHERE item_id = item.id) AS langs,
        (SELECT string_agg(name, ', ' ORDER BY position)
         FROM testimonial_products JOIN products ON products.id = product_id
         WHERE item_id = item.id) AS subtitle
      FROM testimonials
      LEFT JOIN media first_photo ON first_photo.path = photo_paths[1]
      WHERE item_id = item.id`,
  });
