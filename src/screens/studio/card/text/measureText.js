import memoize from 'lodash-es/memoize';
import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {CODE_POINT_RANGES, WIDTHS_BY_FONT} from './characterWidths';

// The phone draws what the card fonts lack, such as emoji and styled letters, in
// fonts that we cannot measure. In hundredths of an em.
const MISSING_GLYPH_WIDTH = 150;
const INVISIBLE_PATTERN = /^\p{Cf}+$/u;

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({length: last - first + 1}, (_, index) =>
    String.fromCodePoint(first + index),
  ),
);

const getCharacterWidths = memoize(
  font =>
    new Map(
      CHARACTERS.map((character, index) => [
        character,
        WIDTHS_BY_FONT[font][index],
      ]),
    ),
);

/** The width of `text` in em. `tracking` is the letter spacing in em. */
export const measureText = (text, {font, tracking = 0}) =>
  collectGraphemes(text)
    .filter(grapheme => !INVISIBLE_PATTERN.test(grapheme))
    .map(
      grapheme => getCharacterWidths(font).get(grapheme) || MISSING_GLYPH_WIDTH,
    )
    .reduce((total, width) => total + width / 100 + tracking, 0);
