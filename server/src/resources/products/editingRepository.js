/** @returns {Promise<{id: string, revision: number}>} */
export const insertProduct = async (pool, {name, imagePath, shopPath}) => {
  const {rows} = await pool.query(
    `INSERT INTO products (name, image_path, shop_path) VALUES ($1, $2, $3)
     RETURNING id, revision`,
    [name, imagePath, shopPath],
  );
  return rows[0];
};
