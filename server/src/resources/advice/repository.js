import {buildPage} from '../../db/pagination.js';

export const listPublishedAdvice = async (pool, {lang, pageKey, limit}) => {
  const {rows} = await pool.query({
    name: 'listPublishedAdvice',
    text: `
      SELECT id, lang, question, answer, published_at AS "publishedAt"
      FROM advice_versions
      WHERE lang = $1 AND (published_at, id) < ($2, $3)
      ORDER BY published_at DESC, id DESC
      LIMIT $4`,
    values: [lang, pageKey.publishedAt, pageKey.id, limit + 1],
  });
  return buildPage(rows, limit);
};
