// Must match as server/src/text/claims.js does. Both are tested against claimCases.json.
import escapeRegExp from 'lodash-es/escapeRegExp';
import {graphemeSegments} from 'unicode-segmenter/grapheme';
import {normalizeSearchText} from '../../../utils/search';

const JOINER_PATTERN = /^[\p{Pd}'`´‘’]/u;

// In all 25 languages a letter has two cases. Babel would expand \p{L} to 8 KB.
const isWordText = upperCaseText =>
  upperCaseText !== upperCaseText.toLowerCase() || /^\d*$/.test(upperCaseText);

/**
 * Reduces whitespace to " ", a hyphen or an apostrophe to "-", and other
 * punctuation to ".", which no phrase spans.
 */
const normalizeGrapheme = grapheme => {
  if (JOINER_PATTERN.test(grapheme)) {
    return '-';
  }
  const text = normalizeSearchText(grapheme);
  if (isWordText(text)) {
    return text;
  }
  return text.trim() === '' ? ' ' : '.';
};

// "-" may occur inside a word ("COVID-19") and also bounds one ("l'arthrite").
const buildWordPattern = word => {
  const letters = [...normalizeSearchText(word.replace(/\*$/, ''))];
  return (
    letters.map(escapeRegExp).join('-?') + (word.endsWith('*') ? '[^ .-]*' : '')
  );
};

/** Returns the pattern of `terms` for findClaims, or null when there are none. */
export const buildClaimPattern = terms => {
  const termPatterns = [...terms]
    .sort((a, b) => b.length - a.length)
    .map(term => term.split(' ').map(buildWordPattern).join('(?: +|-)'));
  return terms.length > 0
    ? new RegExp(`(?<![^ .-])(?:${termPatterns.join('|')})(?![^ .-])`, 'g')
    : null;
};

/**
 * Finds claim terms in `text` as whole words, after search normalization.
 *
 * @returns {{start: number, end: number}[]} Indexes into `text`; `end` is exclusive.
 */
export const findClaims = (text, pattern) => {
  if (!pattern) {
    return [];
  }
  const characters = [...graphemeSegments(text)].flatMap(({segment, index}) =>
    normalizeGrapheme(segment)
      .split('')
      .map(value => ({value, start: index, end: index + segment.length})),
  );
  const normalizedText = characters.map(({value}) => value).join('');
  return Array.from(normalizedText.matchAll(pattern), ({0: match, index}) => ({
    start: characters[index].start,
    end: characters[index + match.length - 1].end,
  }));
};
