// Metro evaluates a module at its first require(), so a language costs nothing
// until it is selected. moment registers a locale when it is evaluated.
const LOCALE_LOADERS = {
  en: () => [
    {
      ...require('./locales/en.json'),
      ...require('./locales/en.notifications.json'),
      ...require('./locales/en.studio.json'),
      ...require('./locales/en.web.json'),
    },
  ],
};

/** Registers the moment locale of `language`, and returns its strings. */
export const loadLocale = language => {
  const [strings] = (LOCALE_LOADERS[language] ?? LOCALE_LOADERS.en)();
  return strings;
};
