import escapeRegExp from 'lodash-es/escapeRegExp.js';
import memoize from 'lodash-es/memoize.js';
import sortedLastIndex from 'lodash-es/sortedLastIndex.js';
import {buildSearchText} from './search.js';

/**
 * @typedef {object} Claim
 * @property {string} term
 * @property {number} start The index of the match in the text.
 * @property {number} end Exclusive.
 * @property {{before: string, match: string, after: string}} sentence
 */

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}]*/gu;
const MAX_CONTEXT_LENGTH = 200;

const sentenceSegmenter = new Intl.Segmenter('en', {granularity: 'sentence'});

/**
 * Reduces what is between two words to " " for whitespace, "-" for characters
 * that search ignores, and "." for anything else, which no phrase spans.
 */
const normalizeSeparator = separator => {
  if (separator.trim() === '') {
    return ' ';
  }
  return /^[\p{Pd}'`´‘’]$/u.test(separator) ? '-' : '.';
};

/** Returns the normalized text, its original words and their offsets in it. */
const normalizeText = text => {
  const normalizeWord = memoize(buildSearchText);
  const words = [];
  const offsets = [];
  let normalizedText = '';
  for (const {0: word, index} of text.matchAll(WORD_PATTERN)) {
    normalizedText += normalizeSeparator(text.slice(words.at(-1)?.end, index));
    words.push({start: index, end: index + word.length});
    offsets.push(normalizedText.length);
    normalizedText += normalizeWord(word);
  }
  return {normalizedText, words, offsets};
};

// "-" may occur inside a word ("COVID-19") and also bounds one ("l'arthrite").
const buildWordPattern = word => {
  const letters = [...buildSearchText(word.replace(/\*$/, ''))];
  const ending = word.endsWith('*') ? '[^ .-]*' : '';
  return letters.map(escapeRegExp).join('-?') + ending;
};

/** Capture group `n + 1` of the result matches `terms[n]`. */
const buildTermsPattern = terms => {
  const groups = terms.map(
    term => `(${term.split(' ').map(buildWordPattern).join('[ -]')})`,
  );
  return new RegExp(`(?<=[ .-])(?:${groups.join('|')})(?![^ .-])`, 'g');
};

const extractSentence = (text, start, end) => {
  const contextStart = Math.max(0, start - MAX_CONTEXT_LENGTH);
  const sentences = sentenceSegmenter.segment(
    text.slice(contextStart, end + MAX_CONTEXT_LENGTH),
  );
  const first = sentences.containing(start - contextStart);
  const last = sentences.containing(end - 1 - contextStart);
  const sentenceEnd = contextStart + last.index + last.segment.length;
  return {
    before: text
      .slice(contextStart + first.index, start)
      .trimStart()
      .toWellFormed(),
    match: text.slice(start, end),
    after: text.slice(end, sentenceEnd).trimEnd().toWellFormed(),
  };
};

/**
 * Finds `terms` in plain `text` as whole words, after search normalization. A
 * trailing "*" on a word matches any ending. Where terms overlap, the first and
 * then the longest one matches.
 *
 * @param {string} text
 * @param {string[]} terms
 * @returns {Claim[]}
 */
export const findClaims = (text, terms) => {
  if (terms.length === 0) {
    return [];
  }
  const sortedTerms = terms.toSorted((a, b) => b.length - a.length);
  const {normalizedText, words, offsets} = normalizeText(text);
  const getWordAt = offset => words[sortedLastIndex(offsets, offset) - 1];

  const matches = normalizedText.matchAll(buildTermsPattern(sortedTerms));
  return Array.from(matches, match => {
    const [matchedText, ...groups] = match;
    const {start} = getWordAt(match.index);
    const {end} = getWordAt(match.index + matchedText.length - 1);
    return {
      term: sortedTerms[groups.indexOf(matchedText)],
      start,
      end,
      sentence: extractSentence(text, start, end),
    };
  });
};
