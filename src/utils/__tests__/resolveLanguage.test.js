import {resolveLanguage} from '../resolveLanguage';

it.each([
  [['de-AT'], 'de'],
  [['pt-BR'], 'pt'],
  [['no-NO'], 'nb'],
  [['nn'], 'nb'],
  [['zh-Hant-TW', 'cs-CZ', 'de-DE'], 'cs'],
  [['sr-Latn-RS'], 'en'],
  [['fil-PH'], 'en'],
  [[], 'en'],
])('resolves the phone languages %p to %p', (languageTags, expected) => {
  expect(resolveLanguage(null, languageTags)).toBe(expected);
});

it("prefers the override to the phone's languages", () => {
  expect(resolveLanguage('fr', ['de-DE'])).toBe('fr');
});
