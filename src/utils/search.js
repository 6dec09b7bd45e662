import deburr from 'lodash-es/deburr';
import {SEARCH_MIN_LENGTH} from '../constants/api';

// Invisible characters, hyphens and apostrophes. They are removed before NFKD,
// which would turn "´" into a space.
const IGNORED_CHARACTERS = /[\0\p{Cf}\p{Pd}'`´‘’ʼ]/gu;

// Quotes and sentence punctuation, after NFKD. Only a query loses them: a term
// matches as a substring, so stored search text can keep its own.
const SURROUNDING_PUNCTUATION =
  /^["“”„‚«»‹›.,:;!?¡¿·]+|["“”„‚«»‹›.,:;!?¡¿·]+$/g;

// Must equal normalizeSearchText in server/src/text/search.js.
export const normalizeSearchText = text =>
  deburr(text.replace(IGNORED_CHARACTERS, '').normalize('NFKD').toLowerCase())
    .replace(/\p{M}/gu, '')
    .toUpperCase();

const splitSearchTerms = query =>
  normalizeSearchText(query)
    .split(/\s+/)
    .map(word => word.replace(SURROUNDING_PUNCTUATION, ''))
    .filter(Boolean);

/** Counts code points, as the API does. `length` counts an emoji twice. */
export const countCharacters = text => [...text].length;

/** The API requires its minimum length both before and after normalization. */
export const isSearchable = query =>
  [query, splitSearchTerms(query).join('')].every(
    text => countCharacters(text) >= SEARCH_MIN_LENGTH,
  );

/**
 * Returns the items that contain every term of `query`.
 * `getSearchText(item)` returns text from `normalizeSearchText`.
 */
export const filterBySearchQuery = (items, query, getSearchText) => {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return items;
  }
  return items.filter(item => {
    const searchText = getSearchText(item);
    return terms.every(term => searchText.includes(term));
  });
};
