import {buildPage, buildPageLimit} from '../../db/pagination.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';

export const listPublishedAdvice = async (pool, {lang, pageKey, limit}) => {
  const {rows} = await pool.query({
    name: 'listPublishedAdvice',
    text: `
      SELECT id, lang, fields ->> 'question' AS question, fields ->> 'answer' AS answer,
        ${selectIsoTime('published_at')} AS "publishedAt"
      FROM content_versions
      WHERE type = 'advice' AND is_ready AND lang = $1 AND (published_at, id) < ($2, $3)
      ORDER BY published_at DESC, id DESC
      ${buildPageLimit('$4')}`,
    values: [lang, pageKey.publishedAt, pageKey.id, limit],
  });
  return buildPage(rows, limit);
};
