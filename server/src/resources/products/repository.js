// The database's collation depends on its installation, and may put "Äpfel" last.
const nameCollator = new Intl.Collator('en', {numeric: true});

/** Lists every product by name. Archived ones are included, for testimonials. */
export const listProducts = async pool => {
  const {rows} = await pool.query({
    name: 'listProducts',
    text: `
      SELECT id, name, shop_path AS "shopPath", is_archived AS "isArchived",
        image.path AS "imageUrl", image.thumbnail_path AS "thumbnailUrl",
        image.geometry AS "imageGeometry"
      FROM products
      JOIN media image ON image.path = products.image_path
      ORDER BY id`,
  });
  return rows.sort((a, b) => nameCollator.compare(a.name, b.name));
};
