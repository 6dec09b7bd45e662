import {FALLBACK_LANGUAGE} from '../constants/languages';

export const isInEnglish = item => item.lang === FALLBACK_LANGUAGE;

/** The order of a paged list: the app's language before English, each newest first. */
export const compareListItems = (a, b) =>
  Number(isInEnglish(a)) - Number(isInEnglish(b)) ||
  Date.parse(b.publishedAt) - Date.parse(a.publishedAt);
