/**
 * Makes the item's planned notification agree with its publication state. A
 * sent notification is never replaced, so an item notifies at most once.
 */
export const planNotification = async (client, {itemId, now}) => {
  await client.query(
    'DELETE FROM notifications WHERE item_id = $1 AND send_at > $2',
    [itemId, now],
  );
  await client.query(
    `INSERT INTO notifications (item_id, send_at)
     SELECT id, greatest(published_at, $2)
     FROM content_items
     WHERE id = $1 AND notify_readers AND isfinite(published_at)
     ON CONFLICT (item_id) DO NOTHING`,
    [itemId, now],
  );
};

/** Reads the rows `notifications` and `item`. */
export const selectNotificationState = nowPlaceholder => `
  CASE WHEN send_at > ${nowPlaceholder} THEN 'planned'
       WHEN item.published_at <= ${nowPlaceholder} THEN 'sent'
       ELSE 'withdrawn' END`;

/**
 * Lists one page of notifications, latest first, with the count of each state.
 * A sent notification is withdrawn while its item is not published.
 */
export const listNotifications = async (pool, {state, limit, offset, now}) => {
  const notificationSql = `
    SELECT item_id, type, original_lang, send_at,
      ${selectNotificationState('$1')} AS state
    FROM notifications JOIN content_items item ON item.id = item_id`;

  const {rows: items} = await pool.query(
    `SELECT item_id AS "itemId", type, state, send_at AS "sendAt",
       (SELECT title FROM content_versions
        WHERE item_id = page.item_id AND lang = original_lang),
       ARRAY(
         SELECT lang FROM content_versions WHERE item_id = page.item_id AND is_ready
       ) AS langs
     FROM (
       SELECT * FROM (${notificationSql}) notification
       WHERE $2::text IS NULL OR state = $2
       ORDER BY send_at DESC, item_id LIMIT $3 OFFSET $4
     ) page
     ORDER BY send_at DESC, item_id`,
    [now, state, limit, offset],
  );
  const {
    rows: [counts],
  } = await pool.query(
    `SELECT count(*)::integer AS all,
       count(*) FILTER (WHERE state = 'sent')::integer AS sent,
       count(*) FILTER (WHERE state = 'planned')::integer AS planned,
       count(*) FILTER (WHERE state = 'withdrawn')::integer AS withdrawn
     FROM (${notificationSql}) notification`,
    [now],
  );
  return {items, counts, totalCount: counts[state ?? 'all']};
};
