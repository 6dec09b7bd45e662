import {LANGUAGE_CODES} from '../constants/api';
import {FALLBACK_LANGUAGE} from '../constants/languages';

const LANGUAGE_ALIASES = {no: 'nb', nn: 'nb'};

const getLanguageCode = languageTag => {
  const code = languageTag.split(/[-_]/)[0].toLowerCase();
  return LANGUAGE_ALIASES[code] ?? code;
};

/**
 * @param {string | null} langOverride The language chosen in the app.
 * @param {string[]} languageTags The phone's languages, most preferred first.
 * @returns {import('../services/api/types').LanguageCode}
 */
export const resolveLanguage = (langOverride, languageTags) =>
  [langOverride, ...languageTags.map(getLanguageCode)].find(code =>
    LANGUAGE_CODES.includes(code),
  ) ?? FALLBACK_LANGUAGE;
