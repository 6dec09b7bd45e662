import {ID_PATTERN} from '../../apiSpec.js';
import {buildPage, buildPageLimit} from '../../db/pagination.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';

const SUMMARY_COLUMNS = `
  version.id, lang, title, summary AS excerpt, topic,
  ${selectIsoTime('published_at')} AS "publishedAt",
  cover.path AS "coverUrl", cover.thumbnail_path AS "thumbnailUrl"`;

const VERSIONS_WITH_COVER = `
  content_versions version
  JOIN newsletters USING (item_id)
  LEFT JOIN media cover ON cover.path = newsletters.cover_path`;

export const listPublishedNewsletters = async (
  pool,
  {lang, searchTerms, pageKey, limit},
) => {
  const {rows} = await pool.query({
    name: 'listPublishedNewsletters',
    text: `
      SELECT ${SUMMARY_COLUMNS}
      FROM ${VERSIONS_WITH_COVER}
      WHERE type = 'newsletter' AND is_ready AND lang = $1
        AND (published_at, version.id) < ($2, $3)
        AND NOT EXISTS (
          SELECT FROM unnest($4::text[]) term WHERE strpos(search_text, term) = 0
        )
      ORDER BY published_at DESC, version.id DESC
      ${buildPageLimit('$5')}`,
    values: [lang, pageKey.publishedAt, pageKey.id, searchTerms, limit],
  });
  return buildPage(rows, limit);
};

/** `id` identifies one language version. */
export const findPublishedNewsletter = async (pool, {id, now}) => {
  if (!ID_PATTERN.test(id)) {
    return undefined;
  }
  const {rows} = await pool.query({
    name: 'findPublishedNewsletter',
    text: `
      SELECT ${SUMMARY_COLUMNS},
        fields ->> 'bodyMarkdown' AS "bodyMarkdown",
        ARRAY(
          SELECT target FROM unnest(media_paths) target WHERE target LIKE '%.mp4'
        ) AS "videoUrls"
      FROM ${VERSIONS_WITH_COVER}
      WHERE version.id = $1 AND is_ready AND published_at <= $2`,
    values: [id, now],
  });
  return rows[0];
};
