import {setUpTestApp} from '../../../test/support/testApp';
import {createRuntime} from '../../createRuntime';
import {createI18n} from '../createI18n';

const app = setUpTestApp();

it("loads only English and the app's language at startup", async () => {
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-DE']});
  app.adapters.keyValueStorage.values.set(
    'settings',
    JSON.stringify({langOverride: '"fi"'}),
  );

  const {i18n, rehydration} = createRuntime(app);
  await rehydration;

  expect(Object.keys(i18n.store.data)).toEqual(['en', 'fi']);
});

it.each([
  [1, 'den'],
  [3, 'dny'],
])('selects the Czech plural form for %i', (count, expected) => {
  const i18n = createI18n();

  i18n.changeLanguage('cs');

  expect(i18n.t('downloads.dayUnit', {count})).toBe(expected);
});
