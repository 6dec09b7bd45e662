import {ID_PATTERN} from '../../apiSpec.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';
import {listPublishedVersions} from '../contentItems/publishedRepository.js';

const SELECT_ENTRIES = `
  SELECT id, lang, fields ->> 'question' AS question, fields ->> 'answer' AS answer,
    ${selectIsoTime('published_at')} AS "publishedAt"
  FROM content_versions version`;

export const listPublishedAdvice = (pool, query) =>
  listPublishedVersions(
    pool,
    {type: 'advice', selectSql: SELECT_ENTRIES},
    query,
  );

/** `id` identifies one language version. */
export const findPublishedAdviceEntry = async (pool, {id, now}) => {
  if (!ID_PATTERN.test(id)) {
    return undefined;
  }
  const {rows} = await pool.query({
    name: 'findPublishedAdviceEntry',
    text: `${SELECT_ENTRIES}
      WHERE id = $1 AND type = 'advice' AND is_ready AND published_at <= $2`,
    values: [id, now],
  });
  return rows[0];
};
