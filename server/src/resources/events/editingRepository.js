import {selectIsoTime} from '../../db/selectIsoTime.js';

export const SHARED_FIELDS_SQL = `
  SELECT ${selectIsoTime('starts_at')} AS "startsAt", ${selectIsoTime('ends_at')} AS "endsAt",
    link_urls AS "linkUrls"
  FROM events WHERE item_id = item.id`;

export const LIST_COLUMNS_SQL = `SELECT original.fields ->> 'location' AS subtitle`;

export const writeSharedFields = (client, itemId, shared) =>
  client.query(
    `INSERT INTO events (item_id, starts_at, ends_at, link_urls) VALUES ($1, $2, $3, $4)
     ON CONFLICT (item_id) DO UPDATE SET starts_at = $2, ends_at = $3, link_urls = $4`,
    [itemId, shared.startsAt, shared.endsAt, shared.linkUrls],
  );
