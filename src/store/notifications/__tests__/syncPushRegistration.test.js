import {
  DEVICE_ID,
  openNotificationSettings,
  setUpNotificationTestApp,
  toggleSwitch,
} from '../../../../test/support/notifications';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {
  findText,
  openMoreEntry,
  pressRole,
} from '../../../../test/support/user';

const app = setUpNotificationTestApp();

const waitForSyncFailure = () => findText(/will be sent later/);

const getLastPushServiceCall = () => app.adapters.pushService.calls.at(-1);

describe('a registered device', () => {
  beforeEach(async () => {
    await app.launchRegistered();
    await openNotificationSettings();
    app.backend.requests = [];
  });

  it('is deleted from the server when the master switch is turned off', async () => {
    await toggleSwitch('Allow notifications');

    await waitUntil(() => expect(app.getServerPrefs()).toBeUndefined());
  });

  it('sends the changes made during a request in one further request', async () => {
    const heldRequests = app.holdRequests('PUT');
    await toggleSwitch('News');
    await heldRequests.waitForRequest();

    for (const name of ['Events', 'News', 'Advice', 'Events']) {
      await toggleSwitch(name);
    }
    heldRequests.release();

    await app.waitForServerPrefs({
      topics: {news: true, events: true, advice: false},
    });
    expect(app.listDeviceRequests()).toHaveLength(2);
  });

  it('is registered again when the master switch is turned on during its deletion', async () => {
    const heldRequests = app.holdRequests('DELETE');
    await toggleSwitch('Allow notifications');
    await heldRequests.waitForRequest();

    await toggleSwitch('Allow notifications');
    app.backend.prefsByDeviceId.clear();
    heldRequests.release();

    await waitUntil(() => expect(app.getServerPrefs().consent).toBe(true));
  });

  it('unregisters from the PushService while a request is pending', async () => {
    const heldRequests = app.holdRequests('PUT');
    await toggleSwitch('News');
    await heldRequests.waitForRequest();

    await toggleSwitch('Allow notifications');

    expect(getLastPushServiceCall()).toEqual(['unregister']);
  });

  it('unsubscribes the PushService from a topic while offline', async () => {
    await app.setAirplaneMode(true);

    await toggleSwitch('News');

    expect(getLastPushServiceCall()).toEqual([
      'register',
      DEVICE_ID,
      {news: false, events: true, advice: true},
      'en',
    ]);
  });

  it('sends an offline change on reconnection', async () => {
    await app.setAirplaneMode(true);
    await toggleSwitch('News');
    await waitForSyncFailure();

    await app.setAirplaneMode(false);

    await waitUntil(() => expect(app.getServerPrefs().topics.news).toBe(false));
  });

  it('sends the reversal of a change whose response was lost', async () => {
    const {interceptor} = app.backend;
    app.backend.interceptor = request => {
      app.backend.prefsByDeviceId.set(DEVICE_ID, request.body);
      request.socket.destroy();
    };
    await toggleSwitch('News');
    await waitForSyncFailure();
    app.backend.interceptor = interceptor;

    await toggleSwitch('News');

    await waitUntil(() => expect(app.getServerPrefs().topics.news).toBe(true));
  });

  it('retries a failed deletion at the next launch', async () => {
    app.backend.failureStatus = 500;
    await toggleSwitch('Allow notifications');
    await waitForSyncFailure();
    app.backend.failureStatus = null;

    await app.relaunch();

    await waitUntil(() => expect(app.getServerPrefs()).toBeUndefined());
  });

  it('sends a new language', async () => {
    await app.changePhoneLanguage('de-AT');

    await waitUntil(() => expect(app.getServerPrefs().lang).toBe('de'));
  });

  it('sends a new time zone', async () => {
    app.adapters.phoneLocale.changeSettings({timeZone: 'Asia/Tokyo'});

    await app.returnToForeground();

    await waitUntil(() =>
      expect(app.getServerPrefs().timeZone).toBe('Asia/Tokyo'),
    );
  });

  it('is registered at the next launch when the server has lost it', async () => {
    app.backend.prefsByDeviceId.clear();

    await app.relaunch();

    await waitUntil(() => expect(app.getServerPrefs().consent).toBe(true));
  });
});

// A language change restarts the subscription, which drops waiting notifications.
it("does not send the phone's language while the chosen one is being read", async () => {
  await app.launchRegistered();
  await openMoreEntry('Language');
  await pressRole('radio', /^Deutsch/);
  await app.waitForServerPrefs({lang: 'de'});
  const {getItem} = app.adapters.keyValueStorage;
  app.adapters.keyValueStorage.getItem = key =>
    key === 'settings' ? new Promise(() => {}) : getItem(key);

  await app.relaunch();
  await advanceTime(1000);

  expect(app.getServerPrefs().lang).toBe('de');
});

describe('a first registration', () => {
  it('is retried at the next launch when the server failed', async () => {
    app.backend.failureStatus = 500;
    await app.acceptConsent();
    await openNotificationSettings();
    await waitForSyncFailure();
    app.backend.failureStatus = null;

    await app.relaunch();

    await waitUntil(() => expect(app.getServerPrefs().consent).toBe(true));
  });

  it('is retried at the next launch when the PushService rejected it', async () => {
    jest
      .spyOn(app.adapters.pushService, 'register')
      .mockRejectedValueOnce(new Error('Registration failed.'));
    await app.launchRegistered();

    await app.relaunch();

    expect(getLastPushServiceCall()).toContain('register');
  });
});

describe('after a failed read of the stored preferences', () => {
  let storageSpy;

  beforeEach(async () => {
    await app.launchRegistered();
    app.backend.requests = [];
    app.adapters.pushService.calls.length = 0;
    storageSpy = app.failStorage('getItem', 'notifications');
    await app.relaunch();
    await findText('No newsletters yet');
  });

  it('does not call the PushService', async () => {
    await app.returnToForeground();

    expect(app.adapters.pushService.calls).toEqual([]);
  });

  it('sends no device request', async () => {
    await app.returnToForeground();

    expect(app.listDeviceRequests()).toEqual([]);
  });

  it('has the consent again at the next launch', async () => {
    storageSpy.mockRestore();

    await app.relaunch();

    expect(getLastPushServiceCall()).toContain('register');
  });
});
