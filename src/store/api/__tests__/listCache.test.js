import {screen} from '@testing-library/react-native';
import {buildNewsletter, buildProduct} from '../../../../test/support/builders';
import {readStoredItems} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {findText, openTab, pullToRefresh} from '../../../../test/support/user';

const app = setUpTestApp();

const sendTruncatedJson = (request, response) =>
  response.type('json').send('{"items":[{"id":"');
const sendLoginPage = (request, response) =>
  response.type('html').send('<h1>Sign in to Wi-Fi</h1>');
const sendJson = body => (request, response) => response.json(body);
const sendGatewayPage = status => (request, response) =>
  response.status(status).type('html').send('<center>nginx</center>');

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
    ['a 503 with a problem code', {failureStatus: 503}, /Couldn’t refresh/],
    ['a 502 from a proxy', {interceptor: sendGatewayPage(502)}, 'Offline'],
    ['a 503 from a proxy', {interceptor: sendGatewayPage(503)}, 'Offline'],
    ['a 504 from a proxy', {interceptor: sendGatewayPage(504)}, 'Offline'],
    ['a truncated response', {interceptor: sendTruncatedJson}, 'Offline'],
    ['a Wi-Fi login page', {interceptor: sendLoginPage}, 'Offline'],
    [
      'a maintenance notice',
      {interceptor: sendJson({status: 'maintenance'})},
      'Offline',
    ],
    [
      'an item of the wrong shape',
      {interceptor: sendJson({items: [{id: 7}], nextCursor: null})},
      'Offline',
    ],
  ])('survives %s and a restart', async (fault, switches, failureText) => {
    Object.assign(app.backend, switches);
    await pullToRefresh();
    await findText(failureText);

    await app.restart();

    expect(await findText('Harvest')).toBeOnTheScreen();
  });
});

it('accepts the fields that a newer server adds', async () => {
  app.backend.interceptor = sendJson({
    items: [buildNewsletter({title: 'Harvest', authorName: 'Anna'})],
    nextCursor: null,
    totalCount: 1,
  });

  await app.launch();

  expect(await findText('Harvest')).toBeOnTheScreen();
});

describe('offline with a damaged cache file', () => {
  const launchWithFile = async text => {
    app.adapters.fileStorage.files.set('lists/newsletters.en.json', text);
    await app.setAirplaneMode(true);
    await app.launch();
  };

  it.each([
    '',
    '{"version":1,"data":[{"id',
    'null',
    '{"version":1,"data":{}}',
    '{"version":1,"data":[null]}',
    '{"version":1}',
  ])('starts normally when it holds %p', async text => {
    await launchWithFile(text);

    expect(await findText('No newsletters yet')).toBeOnTheScreen();
  });

  it('lists the items that are intact', async () => {
    const data = [null, {title: 7}, buildNewsletter({title: 'Harvest'})];

    await launchWithFile(JSON.stringify({version: 1, data}));

    expect(await findText('Harvest')).toBeOnTheScreen();
  });
});

it('stores every product', async () => {
  app.backend.content.products = Array.from({length: 201}, () =>
    buildProduct(),
  );
  await app.launch();

  await openTab('Studio');

  await waitUntil(() =>
    expect(readStoredItems(app, 'products').length).toBe(201),
  );
});
