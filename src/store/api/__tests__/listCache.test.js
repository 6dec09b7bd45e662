import {screen} from '@testing-library/react-native';
import {buildNewsletter, buildProduct} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {findText, pullToRefresh} from '../../../../test/support/user';
import {contentApi} from '../contentApi';

const app = setUpTestApp();

const sendTruncatedJson = (request, response) =>
  response.type('json').send('{"items":[{"id":"');
const sendLoginPage = (request, response) =>
  response.type('html').send('<h1>Sign in to Wi-Fi</h1>');

describe('a cached list', () => {
  beforeEach(async () => {
    app.backend.content.newsletters = [buildNewsletter({title: 'Harvest'})];
    await app.launch();
    await findText('Harvest');
  });

  it('shows under the offline banner after a 15 second timeout', async () => {
    app.backend.delayMs = 60_000;
    await app.restart();

    await advanceTime(15_000);

    await findText('Offline');
    expect(screen.getByText('Harvest')).toBeOnTheScreen();
  });

  it.each([
    ['an unreachable server', {isOffline: true}, 'Offline'],
    ['a 500', {failureStatus: 500}, /Couldn’t refresh/],
    ['a 429', {failureStatus: 429}, /Couldn’t refresh/],
    ['a truncated response', {interceptor: sendTruncatedJson}, 'Offline'],
    ['a Wi-Fi login page', {interceptor: sendLoginPage}, 'Offline'],
  ])('survives %s and a restart', async (fault, switches, failureText) => {
    Object.assign(app.backend, switches);
    await pullToRefresh();
    await findText(failureText);

    await app.restart();

    expect(await findText('Harvest')).toBeOnTheScreen();
  });
});

it.each([
  '',
  '{"version":1,"data":[{"id',
  'null',
  '{"version":1,"data":{}}',
  '{"version":1}',
])('starts normally when the cache file holds %p', async text => {
  app.adapters.fileStorage.files.set('lists/newsletters.en.json', text);
  await app.setAirplaneMode(true);

  await app.launch();

  expect(await findText('No newsletters yet')).toBeOnTheScreen();
});

it('stores at most 200 items of a list', async () => {
  app.backend.content.products = Array.from({length: 201}, () =>
    buildProduct(),
  );
  await app.launch();

  app.store.dispatch(
    contentApi.endpoints.getList.initiate({resource: 'products'}),
  );

  await waitUntil(() =>
    expect(app.adapters.fileStorage.files.has('lists/products.json')).toBe(
      true,
    ),
  );
  expect(
    JSON.parse(app.adapters.fileStorage.files.get('lists/products.json')).data,
  ).toHaveLength(200);
});
