import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';

export const phoneLocale = {
  /** The library has no change event, so the app rereads these on foreground. */
  readSettings: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
