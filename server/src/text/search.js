import deburr from 'lodash-es/deburr.js';
import {SEARCH_MIN_LENGTH} from '../apiSpec.js';
import {HttpError} from '../HttpError.js';

// Invisible characters, hyphens and apostrophes. They are removed before NFKD,
// which would turn "´" into a space.
const IGNORED_CHARACTERS = /[\0\p{Cf}\p{Pd}'`´‘’ʼ]/gu;

// Quotes and sentence punctuation, after NFKD. Only a query loses them: a term
// matches as a substring, so stored search text can keep its own.
const SURROUNDING_PUNCTUATION =
  /^["“”„‚«»‹›.,:;!?¡¿·]+|["“”„‚«»‹›.,:;!?¡¿·]+$/g;

// Must equal normalizeSearchText in the app's src/utils/search.js.
const normalizeSearchText = text =>
  deburr(text.replace(IGNORED_CHARACTERS, '').normalize('NFKD').toLowerCase())
    .replace(/\p{M}/gu, '')
    .toUpperCase();

const splitWords = text => normalizeSearchText(text).match(/\S+/g) ?? [];

export const splitSearchTerms = query =>
  splitWords(query)
    .map(word => word.replace(SURROUNDING_PUNCTUATION, ''))
    .filter(Boolean);

/**
 * Builds the value of a `search_text` column. A term never contains whitespace,
 * so each distinct word is stored once.
 */
export const buildSearchText = (...texts) =>
  [...new Set(splitWords(texts.join(' ')))].join(' ');

/** Returns the terms of the query parameter `q`, and none when it is absent. */
export const parseSearchQuery = query => {
  if (query === undefined) {
    return [];
  }
  const terms = splitSearchTerms(query);
  // `length` would count an emoji twice.
  if ([...terms.join('')].length < SEARCH_MIN_LENGTH) {
    throw new HttpError(
      400,
      'invalid_request',
      `Query parameter q must have at least ${SEARCH_MIN_LENGTH} searchable characters.`,
    );
  }
  return terms;
};

/** Builds the array for `search_text LIKE ALL ($n)`: each term as a literal substring. */
export const buildLikePatterns = terms =>
  terms.map(term => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
