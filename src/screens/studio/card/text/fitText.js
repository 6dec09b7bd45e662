import memoize from 'lodash-es/memoize';
import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {measureText} from './measureText';
import {splitLines, splitWords} from './splitText';

const MIN_FONT_SIZE = 18;
// This many of the narrowest graphemes are as wide as an ellipsis.
const ELLIPSIS_GRAPHEME_COUNT = 4;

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

const appendEllipsis = line =>
  `${collectGraphemes(line).slice(0, -ELLIPSIS_GRAPHEME_COUNT).join('')}…`;

const truncateLines = (lines, maxLineCount) =>
  lines.length <= maxLineCount
    ? lines
    : [
        ...lines.slice(0, maxLineCount - 1),
        appendEllipsis(lines[maxLineCount - 1]),
      ];

/**
 * Finds the largest font size at which `text` fits `box` with its words whole.
 * At MIN_FONT_SIZE, overlong words break and excess lines are truncated. The
 * result depends on no platform, so a preview and its export break lines alike.
 *
 * @param {string} text
 * @param {object} box
 * @param {string} box.font A value of CARD_FONTS.
 * @param {number} box.fontSize The largest size.
 * @param {number} box.lineHeight At `fontSize`. It shrinks in proportion.
 * @param {number} [box.tracking] Letter spacing in em.
 * @param {number} box.width
 * @param {number} [box.maxHeight] One line by default.
 * @returns {{lines: string[], fontSize: number, lineHeight: number}}
 */
export const fitText = (text, box) => {
  const {width, maxHeight = box.lineHeight} = box;
  // The fonts have precomposed letters, and no combining marks.
  const paragraphs = splitLines(text.normalize('NFC')).map(splitWords);
  const measureLine = memoize(line => measureText(line.trimEnd(), box));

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
    const lines = paragraphs.flatMap(words => wrapSegments(words, fitsLine));
    if (lines.length <= maxLineCount && lines.every(fitsLine)) {
      return {lines, fontSize, lineHeight};
    }
  }

  const {lineHeight, maxLineCount, fitsLine} = getMetrics(MIN_FONT_SIZE);
  const breakWord = word => (fitsLine(word) ? word : collectGraphemes(word));
  const lines = paragraphs.flatMap(words =>
    wrapSegments(words.flatMap(breakWord), fitsLine),
  );
  return {
    lines: truncateLines(lines, maxLineCount),
    fontSize: MIN_FONT_SIZE,
    lineHeight,
  };
};
