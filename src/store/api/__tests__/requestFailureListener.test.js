import {screen} from '@testing-library/react-native';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  advanceTime,
  waitForPromise,
  waitUntil,
} from '../../../../test/support/time';
import {findText, openTab, typeSearch} from '../../../../test/support/user';
import {sendRequest} from '../sendRequest';

const app = setUpTestApp();

const TOAST_TEXT = 'Couldn’t refresh. Try again in a moment.';

const PRIVATE_REQUESTS = [
  {route: '/profiles/{memberId}', pathParams: {memberId: 'TL48201'}},
  {
    route: '/devices/{deviceId}/notifications',
    pathParams: {deviceId: 'device-0001'},
  },
  {
    route: '/newsletters/{id}',
    pathParams: {id: '0b0e7a52-3f0c-4d53-9f0a-6a1c2b3d4e5f'},
  },
];

const listReports = () =>
  app.adapters.crashReporter.errors.map(error => error.message);

const dispatchRequest = request =>
  waitForPromise(app.store.dispatch(sendRequest(request)));

beforeEach(async () => {
  await app.launch();
  await findText('No newsletters yet');
});

it('reports a failed search without its term', async () => {
  app.backend.failureStatus = 500;

  await typeSearch('insomnia');

  await waitUntil(() =>
    expect(listReports()).toEqual(['GET /newsletters failed: 500']),
  );
});

it.each(PRIVATE_REQUESTS)(
  'reports $route without its parameter',
  async request => {
    app.backend.failureStatus = 503;

    await dispatchRequest(request);

    expect(listReports()).toEqual([`GET ${request.route} failed: 503`]);
  },
);

it.each(PRIVATE_REQUESTS)(
  'does not report the expected 404 of $route',
  async request => {
    await dispatchRequest(request);

    expect(listReports()).toEqual([]);
  },
);

it('reports a 404 that does not come from the API', async () => {
  app.backend.interceptor = (request, response) => response.sendStatus(404);

  await openTab('Calendar');

  await waitUntil(() =>
    expect(listReports()).toEqual(['GET /events failed: 404']),
  );
});

it('reports an unreachable server', async () => {
  app.backend.isOffline = true;

  await openTab('Calendar');

  await waitUntil(() =>
    expect(listReports()).toEqual(['GET /events failed: unreachable']),
  );
});

it('reports a request that has no response after 15 seconds', async () => {
  app.backend.interceptor = () => {};
  await openTab('Calendar');
  await waitUntil(() =>
    expect(app.backend.requests).toContain('GET /events?lang=en'),
  );

  await advanceTime(15_000);

  await waitUntil(() =>
    expect(listReports()).toEqual(['GET /events failed: unreachable']),
  );
});

it('reports nothing while the phone has no connection', async () => {
  await app.setAirplaneMode(true);

  await dispatchRequest({route: '/events'});

  expect(listReports()).toEqual([]);
});

it('shows a toast for an error response', async () => {
  app.backend.failureStatus = 500;

  await dispatchRequest({route: '/events'});

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
});

it('shows no toast for a silent request', async () => {
  app.backend.failureStatus = 500;

  await dispatchRequest({route: '/events', isSilent: true});

  expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
});
