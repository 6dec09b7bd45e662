import {phoneLocale} from '../phoneLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'zh-Hant-TW'}, {languageTag: 'pt-BR'}],
  getTimeZone: () => 'Europe/Lisbon',
  uses24HourClock: () => false,
}));

it("lists the tags of the phone's languages in order", () => {
  expect(phoneLocale.readSettings().languageTags).toEqual([
    'zh-Hant-TW',
    'pt-BR',
  ]);
});

it("reads the phone's time zone", () => {
  expect(phoneLocale.readSettings().timeZone).toBe('Europe/Lisbon');
});

it("reads the phone's clock format", () => {
  expect(phoneLocale.readSettings().uses24HourClock).toBe(false);
});
