// Metro evaluates a module at its first require(), so a language costs nothing
// until it is selected. moment registers a locale when it is evaluated.
const LOCALE_LOADERS = {
  bg: () => [require('./locales/bg.json'), require('moment/locale/bg')],
  cs: () => [require('./locales/cs.json'), require('moment/locale/cs')],
  da: () => [require('./locales/da.json'), require('moment/locale/da')],
  de: () => [require('./locales/de.json'), require('moment/locale/de')],
  el: () => [require('./locales/el.json'), require('moment/locale/el')],
  en: () => [require('./locales/en.json')],
  es: () => [require('./locales/es.json'), require('moment/locale/es')],
  et: () => [require('./locales/et.json'), require('moment/locale/et')],
  fi: () => [require('./locales/fi.json'), require('moment/locale/fi')],
  fr: () => [require('./locales/fr.json'), require('moment/locale/fr')],
  hr: () => [require('./locales/hr.json'), require('moment/locale/hr')],
  hu: () => [require('./locales/hu.json'), require('moment/locale/hu')],
  it: () => [require('./locales/it.json'), require('moment/locale/it')],
  lt: () => [require('./locales/lt.json'), require('moment/locale/lt')],
  lv: () => [require('./locales/lv.json'), require('moment/locale/lv')],
  nb: () => [require('./locales/nb.json'), require('moment/locale/nb')],
  nl: () => [require('./locales/nl.json'), require('moment/locale/nl')],
  pl: () => [require('./locales/pl.json'), require('moment/locale/pl')],
  pt: () => [require('./locales/pt.json'), require('moment/locale/pt')],
  ro: () => [require('./locales/ro.json'), require('moment/locale/ro')],
  ru: () => [require('./locales/ru.json'), require('moment/locale/ru')],
  sk: () => [require('./locales/sk.json'), require('moment/locale/sk')],
  sl: () => [require('./locales/sl.json'), require('moment/locale/sl')],
  sv: () => [require('./locales/sv.json'), require('moment/locale/sv')],
  uk: () => [require('./locales/uk.json'), require('moment/locale/uk')],
};

/** Registers the moment locale of `language`, and returns its strings. */
export const loadLocale = language => {
  const [strings] = LOCALE_LOADERS[language]();
  return strings;
};
