import uniqBy from 'lodash-es/uniqBy.js';
import {formatNumber} from '../formatters.js';

const MAX_TERM_COUNT = 500;
const MAX_TERM_LENGTH = 60;

// A lone "*" stands for one word, and only between two others.
const WORD = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Pd}'’]*\*?`;
const TERM_PATTERN = new RegExp(`^${WORD}(( \\*)* ${WORD})*$`, 'u');

/** Splits lines, or a pasted row of cells, into distinct terms. */
export const splitTerms = text =>
  uniqBy(
    text
      .normalize()
      .replace(/[\p{Cf}"“”„«»]/gu, '')
      .split(/[\n\t,;]/)
      .map(term => term.trim().replace(/\s+/g, ' '))
      .filter(Boolean),
    term => term.toLowerCase(),
  );

const checkTerm = term => {
  if (term.length > MAX_TERM_LENGTH) {
    return `A term has at most ${MAX_TERM_LENGTH} characters. Shorten “${term.slice(0, MAX_TERM_LENGTH)}…”.`;
  }
  if (!TERM_PATTERN.test(term)) {
    return `Correct “${term}”. A term has only letters, digits, hyphens and apostrophes, and * at the end of a word.`;
  }
  if (!/[\p{LC}\p{Lo}\p{N}].*[\p{LC}\p{Lo}\p{N}]/u.test(term)) {
    return `“${term}” would match too much. Use at least two letters.`;
  }
  return undefined;
};

/** Returns the error message of the first invalid term, if any. */
export const checkTerms = terms =>
  terms.length > MAX_TERM_COUNT
    ? `A language has at most ${MAX_TERM_COUNT} terms. This has ${formatNumber(terms.length)}.`
    : terms.map(checkTerm).find(Boolean);
