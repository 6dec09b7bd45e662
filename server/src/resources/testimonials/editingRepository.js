import {buildSearchText} from '../../text/search.js';

export const SHARED_FIELDS_SQL = `
  SELECT photo_paths AS "photoPaths",
    ARRAY(
      SELECT product_id FROM testimonial_products WHERE item_id = item.id ORDER BY position
    ) AS "productIds",
    author_name AS "authorName", author_contact AS "authorContact",
    coalesce(to_char(consent_date, 'YYYY-MM-DD'), '') AS "consentDate",
    consent_method AS "consentMethod"
  FROM testimonials WHERE item_id = item.id`;

export const LIST_COLUMNS_SQL = `
  SELECT first_photo.thumbnail_path AS "thumbnailPath",
    (SELECT string_agg(name, ', ' ORDER BY position)
     FROM testimonial_products JOIN products ON products.id = product_id
     WHERE item_id = item.id) AS subtitle
  FROM testimonials
  LEFT JOIN media first_photo ON first_photo.path = photo_paths[1]
  WHERE item_id = item.id`;

export const PRIVATE_SEARCH_TEXT_SQL =
  'SELECT author_search_text FROM testimonials WHERE item_id = item.id';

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

export const writeSharedFields = async (client, itemId, shared) => {
  await client.query(
    `INSERT INTO testimonials
       (item_id, photo_paths, author_name, author_contact, author_search_text,
        consent_date, consent_method)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (item_id) DO UPDATE SET
       photo_paths = $2, author_name = $3, author_contact = $4, author_search_text = $5,
       consent_date = $6, consent_method = $7`,
    [
      itemId,
      shared.photoPaths,
      shared.authorName,
      shared.authorContact,
      buildSearchText(shared.authorName, shared.authorContact),
      shared.consentDate || null,
      shared.consentMethod,
    ],
  );
  await replaceProducts(client, itemId, shared.productIds);
};
