/** An event without an end time ends when it starts. */
export const listUpcomingEvents = async (pool, now) => {
  const {rows} = await pool.query({
    name: 'listUpcomingEvents',
    text: `
      SELECT item.id, title, starts_at AS "startsAt", ends_at AS "endsAt",
        nullif(fields ->> 'location', '') AS location,
        fields ->> 'description' AS description,
        to_json(ARRAY(
          SELECT json_build_object('label', fields ->> ('linkLabel' || number), 'url', url)
          FROM unnest(link_urls) WITH ORDINALITY AS link (url, number)
          WHERE url <> '' ORDER BY number
        )) AS "registrationLinks"
      FROM events
      JOIN content_items item ON item.id = events.item_id
      JOIN content_versions original
        ON original.item_id = item.id AND original.lang = item.original_lang
      WHERE item.published_at <= $1 AND coalesce(ends_at, starts_at) > $1
      ORDER BY starts_at, item.id
      LIMIT 50`,
    values: [now],
  });
  return rows;
};
