// Hermes has no Intl.PluralRules, and i18next would silently use English rules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {FALLBACK_LANGUAGE} from '../constants/languages';
import {loadLocale} from './loadLocale';

const localeBackend = {
  type: 'backend',
  init: () => {},
  read: (language, namespace, callback) => callback(null, loadLocale(language)),
};

/** The instance loads a language synchronously, when it is first selected. */
export const createI18n = () => {
  const i18n = createInstance();
  i18n.use(localeBackend).init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: {escapeValue: false},
  });
  return i18n;
};
