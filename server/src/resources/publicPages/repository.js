/**
 * Returns the time zone and the ready versions of an item. `id` is as in the API:
 * that of an event, or of one version of a newsletter.
 *
 * @returns {Promise<{timeZone: string, versions: {id: string, lang: string}[]} | undefined>}
 */
export const findItemOverview = async (pool, id) => {
  const {rows} = await pool.query({
    name: 'findItemOverview',
    text: `
      SELECT time_zone AS "timeZone",
        to_json(ARRAY(
          SELECT json_build_object('id', id, 'lang', lang) FROM content_versions
          WHERE item_id = item.id AND is_ready ORDER BY lang
        )) AS versions
      FROM content_items item
      WHERE id IN ($1, (SELECT item_id FROM content_versions WHERE id = $1))`,
    values: [id],
  });
  return rows[0];
};
