import mapValues from 'lodash-es/mapValues';
import {buildNewsletter} from '../../../../test/support/builders';
import {storeSlice} from '../../../../test/support/storage';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findRole,
  findText,
  openTab,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

it('uses the default for a setting of the wrong shape', async () => {
  storeSlice(app, 'settings', {theme: 'sepia'}, 1);

  await app.launch();

  expect(await findRole('button', 'Switch to light theme')).toBeOnTheScreen();
});

it('keeps the settings beside one of the wrong shape', async () => {
  storeSlice(app, 'settings', {theme: 'light', langOverride: 7}, 1);

  await app.launch();

  expect(await findRole('button', 'Switch to dark theme')).toBeOnTheScreen();
});

it('keeps the saved items beside those of the wrong shape', async () => {
  const summary = buildNewsletter({title: 'Harvest'});
  const item = {
    newsletterId: summary.id,
    savedAt: '2027-06-02T07:00:00Z',
    summary,
  };
  storeSlice(
    app,
    'saved',
    {
      ids: ['a', 'b', 'c', summary.id],
      entities: {a: null, b: {summary: 7}, [summary.id]: item},
    },
    1,
  );
  await app.setAirplaneMode(true);
  await app.launch();

  await pressRole('checkbox', 'Saved');

  expect(await findText('Harvest')).toBeOnTheScreen();
});

it.each([
  'settings',
  'saved',
  'downloads',
  'opened',
  'reading',
  'notifications',
  'studioDraft',
])('starts normally when every field of the %s slice is null', async key => {
  await app.launch();
  const fields = mapValues(app.store.getState()[key], () => null);
  await app.quit();
  storeSlice(app, key, fields, 1);
  app.backend.content.newsletters = [buildNewsletter({title: 'Harvest'})];

  await app.launch();

  expect(await findText('Harvest')).toBeOnTheScreen();
});

it('opens Studio when every field of its draft is null', async () => {
  await app.launch();
  const fields = mapValues(app.store.getState().studioDraft, () => null);
  await app.quit();
  storeSlice(app, 'studioDraft', fields, 2);
  await app.launch();

  await openTab('Studio');

  expect(await findText('Card type')).toBeOnTheScreen();
});
