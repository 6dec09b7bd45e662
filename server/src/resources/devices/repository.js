/** A topic that stays on keeps its subscription time. */
export const saveDevice = (pool, {id, prefs, now}) => {
  const getSubscriptionTime = topic =>
    prefs.consent && prefs.topics[topic] ? now : null;

  return pool.query({
    name: 'saveDevice',
    text: `
      INSERT INTO devices
        (id, consent, lang, time_zone, quiet_enabled, quiet_start, quiet_end,
         news_subscribed_at, events_subscribed_at, advice_subscribed_at)
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
      ON CONFLICT (id) DO UPDATE SET
        consent = $2, lang = $3, time_zone = $4,
        quiet_enabled = $5, quiet_start = $6, quiet_end = $7,
        news_subscribed_at =
          CASE WHEN $8 IS NOT NULL THEN coalesce(devices.news_subscribed_at, $8) END,
        events_subscribed_at =
          CASE WHEN $9 IS NOT NULL THEN coalesce(devices.events_subscribed_at, $9) END,
        advice_subscribed_at =
          CASE WHEN $10 IS NOT NULL THEN coalesce(devices.advice_subscribed_at, $10) END`,
    values: [
      id,
      prefs.consent,
      prefs.lang,
      prefs.timeZone,
      prefs.quietEnabled,
      prefs.quietStart,
      prefs.quietEnd,
      getSubscriptionTime('news'),
      getSubscriptionTime('events'),
      getSubscriptionTime('advice'),
    ],
  });
};

export const deleteDevice = (pool, id) =>
  pool.query('DELETE FROM devices WHERE id = $1', [id]);

/**
 * Returns the device's quiet hours and its notifications of the last 7 days,
 * oldest first, or undefined for an unregistered device. An event that has
 * ended is omitted, because Calendar no longer shows it.
 */
export const findDeviceWithNotifications = async (pool, {id, now}) => {
  const {rows} = await pool.query({
    name: 'findDeviceWithNotifications',
    text: `
      WITH sent AS (
        SELECT notifications.*, original_lang
        FROM notifications
        JOIN content_items item ON item.id = notifications.item_id
        WHERE send_at BETWEEN $2::timestamptz - interval '168 hours' AND $2
          AND item.published_at <= $2
      )
      SELECT time_zone AS "timeZone", quiet_enabled AS "quietEnabled",
        to_char(quiet_start, 'HH24:MI') AS "quietStart",
        to_char(quiet_end, 'HH24:MI') AS "quietEnd",
        ARRAY(
          SELECT json_build_object(
            'id', id, 'topic', topic, 'contentId', content_id,
            'title', title, 'body', left(body, 500))
          FROM (
            SELECT sent.id, send_at, 'news' AS topic, version.id AS content_id,
              title, summary AS body
            FROM sent JOIN content_versions version USING (item_id)
            WHERE type = 'newsletter' AND is_ready
              AND version.lang = device.lang AND send_at >= device.news_subscribed_at
            UNION ALL
            SELECT sent.id, send_at, 'events', item_id, title, summary
            FROM sent JOIN events USING (item_id) JOIN content_versions USING (item_id)
            WHERE lang = original_lang AND send_at >= device.events_subscribed_at
              AND coalesce(ends_at, starts_at) > $2
            UNION ALL
            SELECT sent.id, send_at, 'advice', version.id, title, summary
            FROM sent JOIN content_versions version USING (item_id)
            WHERE type = 'advice' AND is_ready
              AND version.lang = device.lang AND send_at >= device.advice_subscribed_at
          ) subscribed
          ORDER BY send_at, id
        ) AS notifications
      FROM devices device
      WHERE device.id = $1`,
    values: [id, now],
  });
  return rows[0];
};

/** Counts the devices in `langs` that subscribe to the topic of the content type `type`. */
export const countNotifiedDevices = async (pool, {type, langs}) => {
  const {rows} = await pool.query(
    `SELECT count(*)::integer FROM devices
     WHERE lang = ANY ($2) AND CASE $1::text
       WHEN 'newsletter' THEN news_subscribed_at
       WHEN 'event' THEN events_subscribed_at
       WHEN 'advice' THEN advice_subscribed_at END IS NOT NULL`,
    [type, langs],
  );
  return rows[0].count;
};
