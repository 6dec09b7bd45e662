import {collectGraphemes} from 'unicode-segmenter/grapheme';

const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]/;
const BREAKING_SPACES_PATTERN = /[^\S\u00A0\u202F]+/g;
// Pictographs, the letters of flags, and the keycap.
const EMOJI_PATTERN = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|\u20E3/u;
const WORD_ENDS = [' ', '/', '-'];
const NO_BREAK_BEFORE_PATTERN = /^[\s.,:;!?)]/;

/** The lines that `text` was typed in, without the blank ones. */
export const splitLines = text =>
  text
    .split(LINE_BREAK_PATTERN)
    .map(line => line.replace(BREAKING_SPACES_PATTERN, ' ').trim())
    .filter(Boolean);

const canBreakBetween = (previous, next) =>
  !NO_BREAK_BEFORE_PATTERN.test(next) &&
  (WORD_ENDS.includes(previous) || EMOJI_PATTERN.test(previous + next));

/** Splits `line` where it may wrap: after a space, a hyphen or a slash, and around an emoji. */
export const splitWords = line => {
  const words = [];
  collectGraphemes(line).forEach((grapheme, index, graphemes) => {
    if (index === 0 || canBreakBetween(graphemes[index - 1], grapheme)) {
      words.push(grapheme);
    } else {
      words[words.length - 1] += grapheme;
    }
  });
  return words;
};
