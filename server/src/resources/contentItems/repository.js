import {selectIsoTime} from '../../db/selectIsoTime.js';
import {selectNotificationState} from '../notifications/repository.js';

/**
 * The text of an item in one language.
 *
 * @typedef {object} Version
 * @property {Record<string, string>} fields
 * @property {boolean} isReady
 * @property {number} sourceRevision The item revision that wrote the original
 *   text which this version renders.
 */

/**
 * What all languages share. A content type adds its own fields. Every value is
 * JSON, so that it equals its snapshot in the history.
 *
 * @typedef {object} SharedFields
 * @property {string} originalLang
 * @property {string[] | null} audience Null for every language.
 * @property {string | null} publishAt The planned or actual time, to the minute.
 * @property {string} timeZone
 * @property {boolean} notifyReaders
 */

/**
 * @typedef {object} ContentItem
 * @property {string} id
 * @property {string} type
 * @property {number} revision Incremented by every save.
 * @property {'draft' | 'scheduled' | 'published'} state
 * @property {string} title That of the original.
 * @property {Date | null} publishedAt
 * @property {Date | null} deletedAt
 * @property {'planned' | 'sent' | 'withdrawn' | null} notificationState
 * @property {SharedFields} shared
 * @property {Record<string, Version>} versions By language.
 */

export const ITEMS_WITH_ORIGINAL = `
  content_items item
  JOIN content_versions original
    ON original.item_id = item.id AND original.lang = item.original_lang`;

const PUBLISH_AT = selectIsoTime(
  `date_trunc('minute', coalesce(nullif(item.published_at, 'infinity'), planned_at))`,
);

/** Selects a ContentItem without its versions from ITEMS_WITH_ORIGINAL, at the time in $1. */
export const selectItemColumns = contentType => `
  item.id, item.type, revision, original.title,
  get_content_state(item.published_at, $1) AS state,
  nullif(item.published_at, 'infinity') AS "publishedAt", item.updated_at AS "updatedAt",
  deleted_at AS "deletedAt",
  (SELECT send_at FROM notifications WHERE item_id = item.id) AS "notificationSendAt",
  (SELECT ${selectNotificationState('$1')} FROM notifications
   WHERE item_id = item.id) AS "notificationState",
  jsonb_build_object(
    'originalLang', original_lang, 'audience', audience, 'timeZone', time_zone,
    'notifyReaders', notify_readers, 'publishAt', ${PUBLISH_AT}
  ) || (
    SELECT to_jsonb(type_fields) FROM (${contentType.repository.SHARED_FIELDS_SQL}) type_fields
  ) AS shared`;

/**
 * Finds the item that holds `id`, even if it is deleted or of another type. One
 * statement reads all of it, so its revision always describes its versions.
 *
 * @returns {Promise<ContentItem | undefined>}
 */
export const findAnyContentItem = async (pool, {contentType, id, now}) => {
  const {rows} = await pool.query(
    `SELECT ${selectItemColumns(contentType)},
       (SELECT json_object_agg(lang, json_build_object(
          'fields', fields, 'isReady', is_ready, 'sourceRevision', source_revision))
        FROM content_versions WHERE item_id = item.id) AS versions
     FROM ${ITEMS_WITH_ORIGINAL}
     WHERE item.id = $2`,
    [now, id],
  );
  return rows[0];
};

/** @returns {Promise<ContentItem | undefined>} */
export const findContentItem = async (pool, options) => {
  const item = await findAnyContentItem(pool, options);
  return item?.type === options.contentType.name && !item.deletedAt
    ? item
    : undefined;
};

/** Returns `updatedAt`, `updatedBy` and `sourceRevision` by language. */
export const findLastEdits = async (pool, itemId) => {
  const {rows} = await pool.query(
    `SELECT lang, updated_at AS "updatedAt", updated_by AS "updatedBy",
       source_revision AS "sourceRevision"
     FROM content_versions WHERE item_id = $1`,
    [itemId],
  );
  return Object.fromEntries(rows.map(({lang, ...edit}) => [lang, edit]));
};
