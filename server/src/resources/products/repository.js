export const listProducts = async pool => {
  const {rows} = await pool.query({
    name: 'listProducts',
    text: `
      SELECT id, name, image.path AS "imageUrl",
        image.thumbnail_path AS "thumbnailUrl", shop_path AS "shopPath"
      FROM products
      JOIN media image ON image.path = products.image_path
      ORDER BY name, id`,
  });
  return rows;
};
