export const SHARED_FIELDS_SQL =
  'SELECT cover_path AS "coverPath" FROM newsletters WHERE item_id = item.id';

export const LIST_COLUMNS_SQL = `
  SELECT cover.thumbnail_path AS "thumbnailPath", original.topic AS subtitle
  FROM newsletters
  LEFT JOIN media cover ON cover.path = cover_path
  WHERE item_id = item.id`;

export const writeSharedFields = (client, itemId, {coverPath}) =>
  client.query(
    `INSERT INTO newsletters (item_id, cover_path) VALUES ($1, $2)
     ON CONFLICT (item_id) DO UPDATE SET cover_path = $2`,
    [itemId, coverPath],
  );

/**
 * Lists the topics of the 100 newest newsletters.
 *
 * @returns {Promise<{lang: string, topics: string[]}[]>}
 */
export const listRecentTopics = async pool => {
  const {rows} = await pool.query(
    `SELECT lang, array_agg(DISTINCT topic) AS topics
     FROM content_versions
     WHERE topic <> '' AND item_id = ANY (ARRAY(
       SELECT id FROM content_items WHERE type = 'newsletter' AND deleted_at IS NULL
       ORDER BY published_at DESC LIMIT 100))
     GROUP BY lang`,
  );
  return rows;
};
