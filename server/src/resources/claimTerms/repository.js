import difference from 'lodash-es/difference.js';
import union from 'lodash-es/union.js';
import {getStarterTerms} from './starterTerms.js';

/** @returns {Promise<string[]>} */
export const findClaimTerms = async (pool, lang) => {
  const {rows} = await pool.query(
    'SELECT terms FROM claim_term_lists WHERE lang = $1',
    [lang],
  );
  return rows[0]?.terms ?? getStarterTerms(lang);
};

/** Call it in a transaction. */
export const changeClaimTerms = async (
  client,
  {lang, addedTerms, removedTerms},
) => {
  await client.query('LOCK TABLE claim_term_lists IN EXCLUSIVE MODE');
  const storedTerms = await findClaimTerms(client, lang);
  await client.query(
    `INSERT INTO claim_term_lists (lang, terms) VALUES ($1, $2)
     ON CONFLICT (lang) DO UPDATE SET terms = $2`,
    [lang, union(difference(storedTerms, removedTerms), addedTerms)],
  );
};
