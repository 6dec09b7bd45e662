import {LANGUAGE_CODES} from '../../apiSpec.js';
import {NOTIFICATION_CONTENT} from './topicRepository.js';

/**
 * Makes the item's notification agree with its publication state. A sent one stays
 * until unpublishing withdraws it. Only then can another, with a new ID, replace it.
 */
export const planNotification = async (client, {itemId, now}) => {
  await client.query(
    'DELETE FROM notifications WHERE item_id = $1 AND send_at > $2',
    [itemId, now],
  );
  await client.query(
    `UPDATE notifications SET is_withdrawn = true
     FROM content_items item
     WHERE item_id = $1 AND item.id = $1 AND published_at > $2`,
    [itemId, now],
  );
  await client.query(
    `INSERT INTO notifications (item_id, send_at)
     SELECT id, send_at
     FROM content_items item, greatest(published_at, $2) send_at
     WHERE id = $1 AND notify_readers AND isfinite(published_at)
       AND EXISTS (
         SELECT FROM unnest($3::text[]) reader (lang), ${NOTIFICATION_CONTENT}
         WHERE expires_at > send_at)
     ON CONFLICT (item_id) DO UPDATE
       SET id = excluded.id, send_at = excluded.send_at, is_withdrawn = false
       WHERE notifications.is_withdrawn`,
    [itemId, now, LANGUAGE_CODES],
  );
};

/** Reads the row `notifications`. */
export const selectNotificationState = nowPlaceholder => `
  CASE WHEN is_withdrawn THEN 'withdrawn'
       WHEN send_at > ${nowPlaceholder} THEN 'planned'
       ELSE 'sent' END`;

/** Selects the notifications of the last 7 days for the device row `reader`, oldest first. */
export const selectDueNotifications = nowSql => `
  SELECT json_build_object(
    'id', notifications.id, 'topic', topic, 'contentId', content.id,
    'title', title, 'body', body)
  FROM notifications JOIN content_items item ON item.id = item_id, ${NOTIFICATION_CONTENT}
  WHERE NOT is_withdrawn
    AND send_at BETWEEN ${nowSql} - interval '168 hours' AND ${nowSql}
    AND send_at >= (reader.subscriptions ->> topic)::timestamptz
    AND expires_at > ${nowSql}
  ORDER BY send_at, notifications.id`;

/**
 * Lists one page of notifications, latest first, with the count of each state.
 * `langs` are the app languages that a notification reaches.
 */
export const listNotifications = async (pool, {state, limit, offset, now}) => {
  const notificationSql = `
    SELECT item.*, send_at, ${selectNotificationState('$1')} AS state
    FROM notifications JOIN content_items item ON item.id = item_id
    WHERE deleted_at IS NULL`;

  const {rows: items} = await pool.query(
    `SELECT id AS "itemId", type, state, send_at AS "sendAt",
       (SELECT title FROM content_versions WHERE item_id = item.id AND lang = original_lang),
       ARRAY(
         SELECT lang FROM unnest($5::text[]) reader (lang), ${NOTIFICATION_CONTENT}
       ) AS langs
     FROM (
       SELECT * FROM (${notificationSql}) notification
       WHERE $2::text IS NULL OR state = $2
       ORDER BY send_at DESC, id LIMIT $3 OFFSET $4
     ) item
     ORDER BY send_at DESC, id`,
    [now, state, limit, offset, LANGUAGE_CODES],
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
