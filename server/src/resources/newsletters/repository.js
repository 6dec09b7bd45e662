import {ID_PATTERN} from '../../apiSpec.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';
import {
  buildSearchCondition,
  listPublishedVersions,
} from '../contentItems/publishedRepository.js';

const SELECT_SUMMARY = `
  SELECT version.id, lang, title, summary AS excerpt, topic,
    ${selectIsoTime('version.published_at')} AS "publishedAt",
    ${selectIsoTime('item.updated_at')} AS "updatedAt",
    cover.path AS "coverUrl", cover.display_path AS "coverDisplayUrl",
    cover.thumbnail_path AS "thumbnailUrl"
  FROM newsletters
  JOIN content_items item ON item.id = item_id
  LEFT JOIN media cover ON cover.path = cover_path
  WHERE item.id = version.item_id`;

const VERSIONS_WITH_SUMMARY = `content_versions version, LATERAL (${SELECT_SUMMARY}) newsletter`;

/** @type {import('../contentItems/publishedRepository.js').PublishedList} */
const NEWSLETTER_LIST = {
  type: 'newsletter',
  selectSql: SELECT_SUMMARY,
  filters: {topic: placeholder => `topic = ${placeholder}`},
};

export const listPublishedNewsletters = (pool, query) =>
  listPublishedVersions(pool, NEWSLETTER_LIST, query);

/** `ids` identify language versions. */
export const findPublishedSummaries = async (pool, {ids, searchTerms, now}) => {
  const {rows} = await pool.query({
    name: 'findPublishedSummaries',
    text: `
      SELECT newsletter.*
      FROM ${VERSIONS_WITH_SUMMARY}
      WHERE version.id = ANY ($1) AND is_ready AND version.published_at <= $2
        AND ${buildSearchCondition('$3')}
      ORDER BY version.published_at DESC, version.id DESC`,
    values: [ids, now, searchTerms],
  });
  return rows;
};

/** `id` identifies one language version. */
export const findPublishedNewsletter = async (pool, {id, now}) => {
  if (!ID_PATTERN.test(id)) {
    return undefined;
  }
  const {rows} = await pool.query({
    name: 'findPublishedNewsletter',
    text: `
      WITH entry AS (
        SELECT newsletter.*,
          fields -> 'bodyMarkdown' AS "bodyMarkdown",
          ARRAY(
            SELECT target FROM unnest(media_paths) target WHERE target LIKE '%.mp4'
          ) AS "videoUrls",
          ARRAY(
            SELECT json_build_object(
              'url', path, 'displayUrl', display_path, 'width', width, 'height', height)
            FROM media WHERE path = ANY (media_paths)
          ) AS media
        FROM ${VERSIONS_WITH_SUMMARY}
        WHERE version.id = $1 AND is_ready AND version.published_at <= $2
      )
      SELECT to_json(entry) AS entry FROM entry`,
    values: [id, now],
  });
  return rows[0]?.entry;
};

/** Lists the topics by their newest newsletter, each with its newest cover. */
export const listPublishedTopics = async (pool, {lang, now}) => {
  const {rows} = await pool.query({
    name: 'listPublishedTopics',
    text: `
      WITH version AS NOT MATERIALIZED (
        SELECT * FROM content_versions
        WHERE type = 'newsletter' AND is_ready AND lang = $1 AND published_at <= $2
      )
      SELECT topic, count(*)::integer AS "articleCount",
        (SELECT thumbnail_path
         FROM version JOIN newsletters USING (item_id) JOIN media ON path = cover_path
         WHERE topic = counted.topic
         ORDER BY published_at DESC LIMIT 1) AS "thumbnailUrl"
      FROM version counted
      WHERE topic <> ''
      GROUP BY topic
      ORDER BY max(published_at) DESC, topic`,
    values: [lang, now],
  });
  return rows;
};
