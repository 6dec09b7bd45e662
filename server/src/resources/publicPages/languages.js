import {readFileSync} from 'node:fs';
import {LANGUAGE_CODES} from '../../apiSpec.js';

const FALLBACK_LANGUAGE = 'en';
const LANGUAGE_ALIASES = {nn: 'nb', no: 'nb'};

// The first one is selected when the visitor accepts any language.
const OFFERED_LANGUAGES = [
  FALLBACK_LANGUAGE,
  ...LANGUAGE_CODES,
  ...Object.keys(LANGUAGE_ALIASES),
];

export const STRINGS_BY_LANGUAGE = Object.fromEntries(
  LANGUAGE_CODES.map(lang => [
    lang,
    JSON.parse(readFileSync(new URL(`locales/${lang}.json`, import.meta.url))),
  ]),
);

export const getVisitorLanguage = request => {
  const lang =
    request.acceptsLanguages(...OFFERED_LANGUAGES) || FALLBACK_LANGUAGE;
  return LANGUAGE_ALIASES[lang] ?? lang;
};
