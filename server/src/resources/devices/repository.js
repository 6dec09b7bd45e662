import partition from 'lodash-es/partition.js';
import {selectDueNotifications} from '../notifications/repository.js';
import {getTopic} from '../notifications/topicRepository.js';

// A batch stays well within the statement timeout.
const DELETION_BATCH_SIZE = 10_000;

/** A topic that stays on keeps its subscription time, unless the language changes. */
export const saveDevice = (pool, {id, prefs, now}) => {
  const [enabledTopics, disabledTopics] = partition(
    Object.keys(prefs.topics),
    topic => prefs.topics[topic],
  );
  return pool.query({
    name: 'saveDevice',
    text: `
      INSERT INTO devices
        (id, lang, time_zone, quiet_enabled, quiet_start, quiet_end, last_contact_at,
         subscriptions)
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
      ON CONFLICT (id) DO UPDATE SET
        lang = $2, time_zone = $3, quiet_enabled = $4, quiet_start = $5, quiet_end = $6,
        last_contact_at = $7,
        subscriptions = CASE WHEN devices.lang = $2
          THEN $8 || (devices.subscriptions - $9::text[]) ELSE $8 END`,
    values: [
      id,
      prefs.lang,
      prefs.timeZone,
      prefs.quietEnabled,
      prefs.quietStart,
      prefs.quietEnd,
      now,
      Object.fromEntries(enabledTopics.map(topic => [topic, now])),
      disabledTopics,
    ],
  });
};

export const recordDeviceContact = (pool, {id, now}) =>
  pool.query('UPDATE devices SET last_contact_at = $2 WHERE id = $1', [
    id,
    now,
  ]);

export const deleteDevice = (pool, id) =>
  pool.query('DELETE FROM devices WHERE id = $1', [id]);

export const deleteExpiredDevices = async (pool, now) => {
  const {rowCount} = await pool.query(
    `DELETE FROM devices WHERE id = ANY (ARRAY(
       SELECT id FROM devices WHERE last_contact_at < $1::timestamptz - interval '180 days'
       LIMIT $2 FOR UPDATE SKIP LOCKED))`,
    [now, DELETION_BATCH_SIZE],
  );
  if (rowCount === DELETION_BATCH_SIZE) {
    await deleteExpiredDevices(pool, now);
  }
};

/** Returns the device's quiet hours and due notifications, or undefined if it is unregistered. */
export const findDeviceWithNotifications = async (pool, {id, now}) => {
  // The subquery lets PostgreSQL reuse its plan, as in buildPageLimit.
  const dueNotificationsSql = selectDueNotifications(
    '(SELECT $2::timestamptz)',
  );
  const {rows} = await pool.query({
    name: 'findDeviceWithNotifications',
    text: `
      SELECT time_zone AS "timeZone", quiet_enabled AS "quietEnabled",
        to_char(quiet_start, 'HH24:MI') AS "quietStart",
        to_char(quiet_end, 'HH24:MI') AS "quietEnd",
        last_contact_at > $2::timestamptz - interval '1 day' AS "hasRecentContact",
        to_json(ARRAY(${dueNotificationsSql})) AS notifications
      FROM devices reader
      WHERE reader.id = $1`,
    values: [id, now],
  });
  return rows[0];
};

/** Counts the devices in `langs` that subscribe to the topic of the content type `type`. */
export const countNotifiedDevices = async (pool, {type, langs}) => {
  const {rows} = await pool.query(
    'SELECT count(*)::integer FROM devices WHERE subscriptions ? $1 AND lang = ANY ($2)',
    [getTopic(type), langs],
  );
  return rows[0].count;
};
