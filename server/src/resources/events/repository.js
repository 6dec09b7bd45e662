/** An event without an end time ends when it starts. */
export const listUpcomingEvents = async (pool, now) => {
  const {rows} = await pool.query({
    name: 'listUpcomingEvents',
    text: `
      SELECT item.id, title, starts_at AS "startsAt", ends_at AS "endsAt",
        location, description, registration_links AS "registrationLinks"
      FROM events
      JOIN content_items item ON item.id = events.item_id
      WHERE item.published_at <= $1 AND coalesce(ends_at, starts_at) > $1
      ORDER BY starts_at, item.id
      LIMIT 50`,
    values: [now],
  });
  return rows;
};
