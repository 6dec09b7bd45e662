import memoize from 'lodash-es/memoize';
import {CHARACTERS_BY_WIDTH} from '../assets/characterWidths';

const MIN_FONT_SIZE = 18;
// Emoji and unlisted scripts, in hundredths of an em.
const UNLISTED_WIDTH = 130;
const ZERO_WIDTH_PATTERN = /[\p{M}\p{Cf}]/gu;
// A line may end after a space, a hyphen or a slash.
const WORD_PATTERN = /[^ /-]*[ /-]+|[^ /-]+/g;
const CHARACTER_PATTERN = /.\p{M}*/gu;

const getCharacterWidths = memoize(
  font =>
    new Map(
      Object.entries(CHARACTERS_BY_WIDTH[font]).flatMap(([width, characters]) =>
        [...characters].map(character => [character, Number(width)]),
      ),
    ),
);

/** The width of `text` in em. */
const measureText = (text, {font, tracking = 0}) =>
  [...text.trimEnd().normalize('NFKD').replace(ZERO_WIDTH_PATTERN, '')]
    .map(character => getCharacterWidths(font).get(character) ?? UNLISTED_WIDTH)
    .reduce((total, width) => total + width / 100 + tracking, 0);

const wrapSegments = (segments, fitsLine) => {
  const lines = [];
  for (const segment of segments) {
    if (lines.length > 0 && fitsLine(lines.at(-1) + segment)) {
      lines[lines.length - 1] += segment;
    } else {
      lines.push(segment);
    }
  }
  return lines.map(line => line.trimEnd());
};

const truncateLines = (lines, maxLineCount) =>
  lines.length <= maxLineCount
    ? lines
    : [
        ...lines.slice(0, maxLineCount - 1),
        lines[maxLineCount - 1].replace(/.{0,4}$/u, '…'),
      ];

/**
 * Finds the largest font size at which `text` fits `box` with its words whole.
 * At MIN_FONT_SIZE, overlong words break and excess lines are truncated. The
 * result depends on no platform, so a preview and its export break lines alike.
 *
 * @param {string} text
 * @param {object} box
 * @param {keyof typeof CHARACTERS_BY_WIDTH} box.font
 * @param {number} box.fontSize The largest size.
 * @param {number} box.lineHeight At `fontSize`. It shrinks in proportion.
 * @param {number} [box.tracking] Letter spacing in em.
 * @param {number} box.width
 * @param {number} [box.maxHeight] One line by default.
 * @returns {{lines: string[], fontSize: number, lineHeight: number}}
 */
export const fitText = (text, box) => {
  const {width, maxHeight = box.lineHeight} = box;
  const singleLineText = text.replace(/[^\S\u00A0\u202F]+/g, ' ').trim();
  const words = singleLineText.match(WORD_PATTERN) ?? [];
  const measureLine = memoize(line => measureText(line, box));

  const getMetrics = fontSize => {
    const lineHeight = (box.lineHeight * fontSize) / box.fontSize;
    return {
      lineHeight,
      maxLineCount: Math.floor(maxHeight / lineHeight),
      fitsLine: line => measureLine(line) * fontSize <= width,
    };
  };

  for (let {fontSize} = box; fontSize >= MIN_FONT_SIZE; fontSize--) {
    const {lineHeight, maxLineCount, fitsLine} = getMetrics(fontSize);
    const lines = wrapSegments(words, fitsLine);
    if (lines.length <= maxLineCount && lines.every(fitsLine)) {
      return {lines, fontSize, lineHeight};
    }
  }

  const {lineHeight, maxLineCount, fitsLine} = getMetrics(MIN_FONT_SIZE);
  const segments = words.flatMap(word =>
    fitsLine(word) ? word : word.match(CHARACTER_PATTERN),
  );
  return {
    lines: truncateLines(wrapSegments(segments, fitsLine), maxLineCount),
    fontSize: MIN_FONT_SIZE,
    lineHeight,
  };
};
