import {ID_PATTERN} from '../../apiSpec.js';
import {selectIsoTime} from '../../db/selectIsoTime.js';
import {listPublishedVersions} from '../contentItems/publishedRepository.js';

const ENTRY_COLUMNS = `
  id, lang, fields ->> 'question' AS question, fields ->> 'answer' AS answer,
  ${selectIsoTime('published_at')} AS "publishedAt"`;

/** @type {import('../contentItems/publishedRepository.js').PublishedList} */
const ADVICE_LIST = {
  type: 'advice',
  selectSql: `SELECT ${ENTRY_COLUMNS}`,
};

export const listPublishedAdvice = (pool, query) =>
  listPublishedVersions(pool, ADVICE_LIST, query);

/** `id` identifies one language version. */
export const findPublishedAdviceEntry = async (pool, {id, now}) => {
  if (!ID_PATTERN.test(id)) {
    return undefined;
  }
  const {rows} = await pool.query({
    name: 'findPublishedAdviceEntry',
    text: `
      SELECT ${ENTRY_COLUMNS} FROM content_versions
      WHERE id = $1 AND type = 'advice' AND is_ready AND published_at <= $2`,
    values: [id, now],
  });
  return rows[0];
};
