import {LANGUAGE_DETAILS} from '../constants/languages';

const QUOTED_TEXT_PATTERN = /^["“”„«»].*["“”«»]$/s;

/** Wraps `text` in the quotation marks of `lang`, unless it was typed with its own. */
export const quoteText = (text, lang) => {
  const [openingMark, closingMark] = LANGUAGE_DETAILS[lang].quotationMarks;
  return QUOTED_TEXT_PATTERN.test(text)
    ? text
    : openingMark + text + closingMark;
};
