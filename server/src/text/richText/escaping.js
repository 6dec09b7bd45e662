import {markdownParser} from './dialect.js';

const INLINE_SYNTAX = /[\\`*_~[\]<]|&(?=#?\w+;)/g;
const BLOCK_SYNTAX = /^[#>+=|:-]|(?<=^\d{1,9})[.)](?!\S)/;

const escapeMatches = (text, pattern) => text.replace(pattern, '\\$&');

export const encodeAsEntity = character => `&#${character.codePointAt(0)};`;

/** Outside a link, it also escapes what the parser would turn into one. */
export const escapeText = (text, {isInLink = false} = {}) => {
  const escapedText = escapeMatches(text, INLINE_SYNTAX);
  return isInLink
    ? escapedText
    : escapeMatches(escapedText, /:(?=\/\/)|(?<=\S)@/g);
};

/** Drops the indentation of a line of Markdown, and keeps it from starting a block. */
export const escapeLine = line =>
  escapeMatches(
    line
      .replace(/^[ \t]+|(?<![ \t])[ \t]+$/g, '')
      .replace(/^\s|\s$/g, encodeAsEntity),
    BLOCK_SYNTAX,
  );

/** Writes the part of a link or an image that follows its text. */
export const serializeTarget = (url, title) => {
  const escapePart = part => escapeMatches(part, /[\\()"]|&(?=#?\w+;)/g);
  const destination = escapePart(markdownParser.normalizeLink(url));
  return title ? `(${destination} "${escapePart(title)}")` : `(${destination})`;
};

export const serializeMedia = ({attrs: {src, caption}}) =>
  src ? `![${escapeText(caption)}]${serializeTarget(src)}` : '';

/** Returns a run of backticks that is longer than any in `code`. */
export const buildCodeDelimiter = (code, minLength) =>
  '`'.repeat(
    (code.match(/`+/g) ?? []).reduce(
      (length, run) => Math.max(length, run.length + 1),
      minLength,
    ),
  );

export const serializeCodeSpan = code => {
  const delimiter = buildCodeDelimiter(code, 1);
  // The parser removes one space from each end when both have one.
  const padding = /^[` ]|`$/.test(code) ? ' ' : '';
  return delimiter + padding + code + padding + delimiter;
};
