import mapValues from 'lodash-es/mapValues.js';
import {buildLikePatterns} from '../../text/search.js';

/**
 * What the back office reads of every item, besides its ContentItem fields.
 *
 * @typedef {import('./repository.js').ContentItem & {
 *   state: 'draft' | 'scheduled' | 'published',
 *   title: string,
 *   updatedAt: Date,
 *   notificationSendAt: Date | null,
 * }} StoredItem
 */

/**
 * @typedef {object} ContentFilter
 * @property {string[]} searchTerms
 * @property {string} [state]
 * @property {string} [lang] Only items that have this language.
 * @property {string} [missingLang] Only items that lack this language.
 * @property {number} limit
 * @property {number} offset
 * @property {Date} now
 */

// Reads `item` and the current time in $1.
const ITEM_COLUMNS = `
  item.id, revision, get_content_title(item.id) AS title,
  get_content_state(item.published_at, $1) AS state,
  nullif(item.published_at, 'infinity') AS "publishedAt", planned_at AS "plannedAt",
  time_zone AS "timeZone", notify_readers AS "notifyReaders", updated_at AS "updatedAt",
  (SELECT send_at FROM notifications WHERE item_id = item.id) AS "notificationSendAt"`;

const selectItems = async (pool, {type, detailSql, ids, now}) => {
  const {rows} = await pool.query(
    `SELECT ${ITEM_COLUMNS}, detail.*
     FROM content_items item, LATERAL (${detailSql}) detail
     WHERE type = $2 AND item.id = ANY ($3)
     ORDER BY array_position($3, item.id)`,
    [now, type, ids],
  );
  return rows;
};

/**
 * `detailSql` selects one row of the type's own columns for `item.id`.
 *
 * @returns {Promise<StoredItem | undefined>}
 */
export const findContentItem = async (pool, {id, ...options}) => {
  const [item] = await selectItems(pool, {...options, ids: [id]});
  return item;
};

// One statement returns the page and the counts, so a search scans the text once.
// LIMIT 1 stops at an item's first matching language; EXISTS would read all 25.
const matchItems = async (pool, {type, searchSql, filter}) => {
  const {rows} = await pool.query(
    `WITH searchable AS NOT MATERIALIZED (${searchSql}),
     matching AS (
       SELECT id, published_at, updated_at, get_content_state(published_at, $1) AS state
       FROM content_items item
       WHERE type = $2
         AND (cardinality($3::text[]) = 0 OR (
           SELECT true FROM searchable
           WHERE item_id = item.id AND search_text LIKE ALL ($3) LIMIT 1))
         AND ($4::text IS NULL OR EXISTS (
           SELECT FROM searchable WHERE item_id = item.id AND lang = $4))
         AND NOT EXISTS (SELECT FROM searchable WHERE item_id = item.id AND lang = $5)
     )
     SELECT
       ARRAY(
         SELECT id FROM matching
         WHERE $6::text IS NULL OR state = $6
         ORDER BY published_at DESC, updated_at DESC, id
         LIMIT $7 OFFSET $8
       ) AS ids,
       count(*) AS all,
       count(*) FILTER (WHERE state = 'published') AS published,
       count(*) FILTER (WHERE state = 'scheduled') AS scheduled,
       count(*) FILTER (WHERE state = 'draft') AS draft
     FROM matching`,
    [
      filter.now,
      type,
      buildLikePatterns(filter.searchTerms),
      filter.lang,
      filter.missingLang,
      filter.state,
      filter.limit,
      filter.offset,
    ],
  );
  const {ids, ...counts} = rows[0];
  return {ids, counts: mapValues(counts, Number)};
};

/**
 * Lists one page of a type's items, drafts first, with the item count of each state.
 *
 * @param {import('pg').Pool} pool
 * @param {object} options
 * @param {string} options.type
 * @param {string} options.searchSql Selects item_id, lang and search_text.
 * @param {string} options.detailSql Selects the list columns for `item.id`.
 * @param {ContentFilter} options.filter
 */
export const listContentItems = async (pool, options) => {
  const {type, detailSql, filter} = options;
  const {ids, counts} = await matchItems(pool, options);
  return {
    items: await selectItems(pool, {type, detailSql, ids, now: filter.now}),
    counts,
    totalCount: counts[filter.state ?? 'all'],
  };
};
