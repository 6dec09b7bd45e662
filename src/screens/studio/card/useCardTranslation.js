import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Returns a `t` function for `lang`, whatever the app's language. */
export const useCardTranslation = lang => {
  const {i18n} = useTranslation();
  return useMemo(() => {
    // The backend of createI18n is synchronous.
    i18n.loadLanguages(lang);
    return i18n.getFixedT(lang);
  }, [i18n, lang]);
};
