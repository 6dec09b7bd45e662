/**
 * Inserts or updates a product. Stores and returns nothing if another form has
 * saved it since `revision`.
 *
 * @returns {Promise<{id: string, revision: number} | undefined>}
 */
export const saveProduct = async (pool, product) => {
  const {
    id,
    revision,
    formId,
    name,
    imagePath,
    shopPath,
    isArchived = false,
  } = product;
  const {rows} = await pool.query(
    `INSERT INTO products (id, form_id, name, image_path, shop_path, is_archived)
     VALUES (coalesce($1, gen_random_uuid()), $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE SET
       form_id = $3, name = $4, image_path = $5, shop_path = $6, is_archived = $7,
       revision = products.revision + 1
     WHERE products.revision = $2 OR products.form_id = $3
     RETURNING id, revision`,
    [id, revision, formId, name, imagePath, shopPath, isArchived],
  );
  return rows[0];
};

export const findProduct = async (pool, id) => {
  const {rows} = await pool.query(
    `SELECT id, revision, name, image_path AS "imagePath", shop_path AS "shopPath",
       is_archived AS "isArchived"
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

/** A foreign key rejects the deletion of a product that a testimonial uses. */
export const deleteProduct = (pool, id) =>
  pool.query('DELETE FROM products WHERE id = $1', [id]);
