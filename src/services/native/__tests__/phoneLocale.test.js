import {phoneLocale} from '../phoneLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'zh-Hant-TW'}, {languageTag: 'pt-BR'}],
  getTimeZone: () => 'Europe/Lisbon',
  uses24HourClock: () => false,
}));

it("reads the phone's languages in order, its time zone and its clock format", () => {
  expect(phoneLocale.readSettings()).toEqual({
    languageTags: ['zh-Hant-TW', 'pt-BR'],
    timeZone: 'Europe/Lisbon',
    uses24HourClock: false,
  });
});
