import {RevisionConflictError} from '../../db/errors.js';

/** @returns {Promise<{id: string, revision: number}>} */
export const insertProduct = async (pool, {name, imagePath, shopPath}) => {
  const {rows} = await pool.query(
    `INSERT INTO products (name, image_path, shop_path) VALUES ($1, $2, $3)
     RETURNING id, revision`,
    [name, imagePath, shopPath],
  );
  return rows[0];
};

/** Throws a RevisionConflictError when `product.revision` is stale. */
export const updateProduct = async (pool, product) => {
  const {id, revision, name, imagePath, shopPath} = product;
  const {rows} = await pool.query(
    `UPDATE products
     SET name = $3, image_path = $4, shop_path = $5, revision = revision + 1
     WHERE id = $1 AND revision = $2
     RETURNING id, revision`,
    [id, revision, name, imagePath, shopPath],
  );
  if (rows.length === 0) {
    throw new RevisionConflictError(product);
  }
  return rows[0];
};

export const findProduct = async (pool, id) => {
  const {rows} = await pool.query(
    `SELECT id, revision, name, image_path AS "imagePath", shop_path AS "shopPath"
     FROM products WHERE id = $1`,
    [id],
  );
  return rows[0];
};

/** @returns {Promise<Record<string, number>>} Testimonial counts by product ID. */
export const countProductTestimonials = async (pool, productIds) => {
  const {rows} = await pool.query(
    `SELECT product_id AS id, count(*)::integer FROM testimonial_products
     WHERE product_id = ANY ($1) GROUP BY product_id`,
    [productIds],
  );
  return Object.fromEntries(rows.map(({id, count}) => [id, count]));
};

/** A foreign key refuses the deletion of a product that a testimonial uses. */
export const deleteProduct = (pool, id) =>
  pool.query('DELETE FROM products WHERE id = $1', [id]);
