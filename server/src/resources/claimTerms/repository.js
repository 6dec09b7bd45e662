import {getStarterTerms} from './starterTerms.js';

/** @returns {Promise<string[]>} */
export const findClaimTerms = async (pool, lang) => {
  const {rows} = await pool.query(
    'SELECT terms FROM claim_term_lists WHERE lang = $1',
    [lang],
  );
  return rows[0]?.terms ?? getStarterTerms(lang);
};

export const saveClaimTerms = (pool, lang, terms) =>
  pool.query(
    `INSERT INTO claim_term_lists (lang, terms) VALUES ($1, $2)
     ON CONFLICT (lang) DO UPDATE SET terms = $2`,
    [lang, terms],
  );
