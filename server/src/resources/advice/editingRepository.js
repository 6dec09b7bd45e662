import {buildSearchText} from '../../text/search.js';
import {
  findContentItem,
  listContentItems,
} from '../contentItems/readingRepository.js';
import {saveContentItem} from '../contentItems/repository.js';

/**
 * @typedef {import('../contentItems/repository.js').ContentItem & {
 *   versions: {lang: string, question: string, answer: string}[],
 * }} AdviceItem
 */

/** @param {AdviceItem} item */
export const saveAdvice = (pool, item, now) =>
  saveContentItem(pool, {type: 'advice', item, now}, async (client, itemId) => {
    await client.query(
      'DELETE FROM advice_versions WHERE item_id = $1 AND lang <> ALL ($2)',
      [itemId, item.versions.map(version => version.lang)],
    );
    for (const {lang, question, answer} of item.versions) {
      await client.query(
        `INSERT INTO advice_versions
           (item_id, published_at, lang, question, answer, search_text)
         SELECT id, published_at, $2, $3, $4, $5 FROM content_items WHERE id = $1
         ON CONFLICT (item_id, lang) DO UPDATE SET
           question = $3, answer = $4, search_text = $5`,
        [itemId, lang, question, answer, buildSearchText(question, answer)],
      );
    }
  });

export const findAdviceItem = (pool, {id, now}) =>
  findContentItem(pool, {
    type: 'advice',
    id,
    now,
    detailSql: `
      SELECT ARRAY(
        SELECT json_build_object('lang', lang, 'question', question, 'answer', answer)
        FROM advice_versions WHERE item_id = item.id
      ) AS versions`,
  });

export const listAdviceItems = (pool, filter) =>
  listContentItems(pool, {
    type: 'advice',
    filter,
    searchSql: 'SELECT item_id, lang, search_text FROM advice_versions',
    detailSql: `
      SELECT ARRAY(SELECT lang FROM advice_versions WHERE item_id = item.id) AS langs,
        (SELECT left(answer, 200) FROM advice_versions
         WHERE item_id = item.id ORDER BY lang <> 'en', lang LIMIT 1) AS subtitle`,
  });
