import {buildPage, buildPageLimit} from '../../db/pagination.js';

/** The SQL condition that the row `version` has every search term in `placeholder`. */
export const buildSearchCondition = placeholder => `NOT EXISTS (
  SELECT FROM unnest(${placeholder}::text[]) term
  WHERE strpos(version.search_text, term) = 0)`;

const COMMON_FILTERS = {
  searchTerms: buildSearchCondition,
  missingLang: placeholder => `NOT EXISTS (
    SELECT FROM content_versions
    WHERE item_id = version.item_id AND lang = ${placeholder} AND is_ready)`,
};

/**
 * A content type's list for readers.
 *
 * @typedef {object} PublishedList
 * @property {string} type
 * @property {string} selectSql Selects the API's item for the content_versions row
 *   `version`. It runs only for the rows of the page.
 * @property {Record<string, (placeholder: string) => string>} [filters] The type's own
 *   SQL conditions. Each applies when the query has a value of its name.
 */

/**
 * Returns one page of the versions that readers see, newest first.
 *
 * @param {PublishedList} list
 * @param {ReturnType<typeof import('./parseListQuery.js').parseListQuery>} query
 */
export const listPublishedVersions = async (pool, list, query) => {
  const {lang, pageKey, limit} = query;
  const filters = {...COMMON_FILTERS, ...list.filters};
  const filterNames = Object.keys(filters).filter(name => query[name]?.length);
  const values = [lang, pageKey.publishedAt, pageKey.id, limit];
  const conditions = filterNames.map(
    (name, index) => `AND ${filters[name](`$${values.length + index + 1}`)}`,
  );

  const {rows} = await pool.query({
    // One prepared statement for each combination of filters.
    name: [list.type, ...filterNames].join(' '),
    text: `
      SELECT (SELECT to_json(entry) FROM (${list.selectSql}) entry) AS entry
      FROM content_versions version
      WHERE type = '${list.type}' AND is_ready AND lang = $1
        AND (published_at, id) < ($2, $3)
        ${conditions.join(' ')}
      ORDER BY published_at DESC, id DESC
      ${buildPageLimit('$4')}`,
    values: [...values, ...filterNames.map(name => query[name])],
  });
  return buildPage(
    rows.map(({entry}) => entry),
    limit,
  );
};
