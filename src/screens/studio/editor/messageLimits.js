import {collectGraphemes, countGraphemes} from 'unicode-segmenter/grapheme';
import {splitLines} from '../card/text/splitText';

export const MAX_GRAPHEME_COUNT = 80;
const MAX_LINE_COUNT = 3;

export const isMessageTooLong = message =>
  countGraphemes(message) > MAX_GRAPHEME_COUNT ||
  splitLines(message).length > MAX_LINE_COUNT;

/** For the preview of a message that is too long to export. The draft keeps all of it. */
export const truncateMessage = message =>
  collectGraphemes(message).slice(0, MAX_GRAPHEME_COUNT).join('');
