import {createFakeAdapters} from '../../../../dev/fakes/createFakeAdapters';
import {
  openNotificationSettings,
  setUpPollingTestApp,
  toggleSwitch,
} from '../../../../test/support/notifications';
import {waitForPromise, waitUntil} from '../../../../test/support/time';
import {createRuntime} from '../../../createRuntime';
import {createPollingPushService} from '../createPollingPushService';

const app = setUpPollingTestApp();

/** A new process that mounts no component. */
const runHeadlessTask = () => {
  createRuntime(app);
  return app.runBackgroundFetch();
};

beforeEach(async () => {
  await app.launchRegistered();
  app.publishNotifications({topic: 'news', title: 'Harvest'});
});

it('creates a named Android channel for each topic', () => {
  expect(app.adapters.localNotifications.channelNames).toEqual({
    news: 'News',
    events: 'Events',
    advice: 'Advice',
  });
});

it('schedules background fetch through a PushService that has no store', async () => {
  const adapters = createFakeAdapters();
  const pushService = createPollingPushService(adapters);

  await pushService.register('device-0001', {news: true}, 'en');

  expect(adapters.backgroundFetch.isScheduled).toBe(true);
});

it('stops background fetch when the master switch is turned off while offline', async () => {
  await openNotificationSettings();
  await app.setAirplaneMode(true);

  await toggleSwitch('Allow notifications');

  expect(app.adapters.backgroundFetch.isScheduled).toBe(false);
});

it('registers again when a fetch finds that the server has lost the device', async () => {
  app.backend.prefsByDeviceId.clear();

  await app.runBackgroundFetch();

  expect(app.getServerPrefs().consent).toBe(true);
});

describe('displays a notification', () => {
  it('in a background fetch', async () => {
    await app.runBackgroundFetch();

    expect(app.listDisplayedTitles()).toEqual(['Harvest']);
  });

  it('on return to the foreground', async () => {
    await app.returnToForeground();

    await waitUntil(() =>
      expect(app.listDisplayedTitles()).toEqual(['Harvest']),
    );
  });

  it('at launch', async () => {
    await app.relaunch();

    await waitUntil(() =>
      expect(app.listDisplayedTitles()).toEqual(['Harvest']),
    );
  });

  it('in the fetch after a failed one', async () => {
    app.backend.isOffline = true;
    await app.runBackgroundFetch();
    app.backend.isOffline = false;

    await app.runBackgroundFetch();

    expect(app.listDisplayedTitles()).toEqual(['Harvest']);
  });
});

describe('displays nothing', () => {
  it('after the permission was revoked in the background', async () => {
    app.adapters.notificationPermission.setStatus('denied');

    await app.runBackgroundFetch();

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('of a topic that is off, even if the server lists it', async () => {
    await openNotificationSettings();
    await toggleSwitch('News');

    await app.runBackgroundFetch();

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('until the server has stored new quiet hours', async () => {
    app.backend.interceptor = (request, response, next) =>
      request.method === 'PUT' ? response.sendStatus(500) : next();
    await openNotificationSettings();
    await toggleSwitch(/Quiet hours/);

    await app.runBackgroundFetch();

    expect(app.listDisplayedTitles()).toEqual([]);
  });

  it('from a request that was sent before quiet hours were turned on', async () => {
    await openNotificationSettings();
    const heldRequests = app.holdRequests('GET');
    const task = app.adapters.backgroundFetch.runScheduledTask();
    await heldRequests.waitForRequest();

    await toggleSwitch(/Quiet hours/);
    heldRequests.release();
    await waitForPromise(task);

    expect(app.listDisplayedTitles()).toEqual([]);
  });
});

describe('a headless task', () => {
  beforeEach(async () => {
    await app.quit();
    app.backend.requests = [];
  });

  it('displays a notification that the next process does not repeat', async () => {
    await runHeadlessTask();
    await runHeadlessTask();

    expect(app.listDisplayedTitles()).toEqual(['Harvest']);
  });

  it('sends one request', async () => {
    await runHeadlessTask();

    expect(app.listDeviceRequests()).toEqual([
      'GET /devices/device-0001/notifications',
    ]);
  });

  it('sends a time zone that changed while the app was closed', async () => {
    app.adapters.phoneLocale.changeSettings({timeZone: 'Asia/Tokyo'});

    await runHeadlessTask();

    expect(app.getServerPrefs().timeZone).toBe('Asia/Tokyo');
  });
});
