import mapValues from 'lodash-es/mapValues.js';
import {buildLikePatterns} from '../../text/search.js';
import {ITEMS_WITH_ORIGINAL, selectItemColumns} from './repository.js';

/**
 * @typedef {object} ContentFilter
 * @property {string[]} searchTerms
 * @property {boolean} searchesPrivateText
 * @property {'published' | 'scheduled' | 'draft' | 'untranslated'} [state]
 * @property {string} [language] Only items that have this language. With the
 *   state "untranslated", only items that need it.
 * @property {string[]} translationLangs The languages that "untranslated" considers.
 * @property {number} limit
 * @property {number} offset
 * @property {Date} now
 */

// LIMIT 1 stops at an item's first matching language; EXISTS would read all 25.
const HAS_MATCHING_VERSION = `(
  SELECT true FROM content_versions
  WHERE item_id = item.id AND search_text LIKE ALL ($3) LIMIT 1)`;

const TRANSLATION_LANGS = `
  CASE WHEN audience IS NULL THEN $6::text[]
       ELSE ARRAY(SELECT unnest(audience) INTERSECT SELECT unnest($6)) END`;

const NEEDS_TRANSLATION = `cardinality(${TRANSLATION_LANGS}) > (
  SELECT count(*) FILTER (WHERE lang = ANY (${TRANSLATION_LANGS}))
  FROM content_versions
  WHERE item_id = item.id AND is_ready AND source_revision = (
    SELECT source_revision FROM content_versions
    WHERE item_id = item.id AND lang = original_lang))`;

// One statement returns the page and the counts, so a search scans the text once.
const matchItems = async (pool, {contentType, filter}) => {
  const {PRIVATE_SEARCH_TEXT_SQL = 'NULL'} = contentType.repository;
  const {rows} = await pool.query(
    `WITH matching AS (
       SELECT item.id, item.published_at, item.updated_at,
         get_content_state(item.published_at, $1) AS state,
         $5::text IS NULL OR EXISTS (
           SELECT FROM content_versions WHERE item_id = item.id AND lang = $5
         ) AS has_lang,
         ${NEEDS_TRANSLATION} AS needs_translation
       FROM content_items item
       WHERE item.type = $2 AND deleted_at IS NULL
         AND (cardinality($3::text[]) = 0 OR ${HAS_MATCHING_VERSION}
           OR $4 AND (${PRIVATE_SEARCH_TEXT_SQL}) LIKE ALL ($3))
     )
     SELECT
       ARRAY(
         SELECT id FROM matching
         WHERE CASE WHEN $7 = 'untranslated' THEN needs_translation
                    ELSE has_lang AND state = coalesce($7, state) END
         ORDER BY published_at DESC, updated_at DESC, id
         LIMIT $8 OFFSET $9
       ) AS ids,
       count(*) FILTER (WHERE has_lang) AS all,
       count(*) FILTER (WHERE has_lang AND state = 'published') AS published,
       count(*) FILTER (WHERE has_lang AND state = 'scheduled') AS scheduled,
       count(*) FILTER (WHERE has_lang AND state = 'draft') AS draft,
       count(*) FILTER (WHERE needs_translation) AS untranslated
     FROM matching`,
    [
      filter.now,
      contentType.name,
      buildLikePatterns(filter.searchTerms),
      filter.searchesPrivateText,
      filter.language,
      filter.language ? [filter.language] : filter.translationLangs,
      filter.state,
      filter.limit,
      filter.offset,
    ],
  );
  const {ids, ...counts} = rows[0];
  return {ids, counts: mapValues(counts, Number)};
};

/**
 * Lists one page of a type's items, drafts first, with the item count of each
 * state. Their versions have no fields.
 *
 * @param {{contentType: object, filter: ContentFilter}} options
 */
export const listContentItems = async (pool, {contentType, filter}) => {
  const {ids, counts} = await matchItems(pool, {contentType, filter});
  const {rows: items} = await pool.query(
    `SELECT ${selectItemColumns(contentType)}, type_columns.*,
       (SELECT json_object_agg(lang, json_build_object(
          'isReady', is_ready, 'sourceRevision', source_revision))
        FROM content_versions WHERE item_id = item.id) AS versions
     FROM ${ITEMS_WITH_ORIGINAL},
       LATERAL (${contentType.repository.LIST_COLUMNS_SQL}) type_columns
     WHERE item.id = ANY ($2)
     ORDER BY array_position($2, item.id)`,
    [filter.now, ids],
  );
  return {items, counts, totalCount: counts[filter.state ?? 'all']};
};

export const listItemsDeletedBefore = async (pool, time) => {
  const {rows} = await pool.query(
    'SELECT id, type FROM content_items WHERE deleted_at <= $1',
    [time],
  );
  return rows;
};
