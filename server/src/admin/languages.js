import upperFirst from 'lodash-es/upperFirst.js';
import {LANGUAGE_CODES} from '../apiSpec.js';

/** The back office's own language, and the first tab of a new item. */
export const PRIMARY_LANGUAGE = 'en';

const formatLanguageName = (lang, displayLang) =>
  upperFirst(new Intl.DisplayNames(displayLang, {type: 'language'}).of(lang));

/** The English and native names of each language, by code. */
export const LANGUAGES = Object.fromEntries(
  LANGUAGE_CODES.map(lang => [
    lang,
    {
      name: formatLanguageName(lang, PRIMARY_LANGUAGE),
      // Computed on use: the data of 25 locales takes 8 MB.
      get nativeName() {
        return formatLanguageName(lang, lang);
      },
    },
  ]),
);

/** For a <select>, in alphabetical order. */
export const LANGUAGE_OPTIONS = LANGUAGE_CODES.map(lang => ({
  value: lang,
  label: LANGUAGES[lang].name,
})).sort((a, b) => a.label.localeCompare(b.label));
