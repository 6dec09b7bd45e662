import {randomUUID} from 'node:crypto';
import {createPollingPushService} from '../../src/services/notifications/createPollingPushService';
import {selectArePrefsConfirmed} from '../../src/store/notifications/notificationsSlice';
import {setUpTestApp} from './testApp';
import {waitForPromise, waitUntil} from './time';
import {openMoreEntry, pressButton, pressRole} from './user';

export const DEVICE_ID = 'device-0001';

export const buildNotification = fields => ({
  id: randomUUID(),
  topic: 'news',
  contentId: randomUUID(),
  title: 'Harvest',
  body: '',
  ...fields,
});

export const openNotificationSettings = () => openMoreEntry(/^Notifications/);

export const toggleSwitch = name => pressRole('switch', name);

/** `setUpTestApp`, with the steps that the notification tests share. */
export const setUpNotificationTestApp = () => {
  const app = setUpTestApp();

  return Object.assign(app, {
    openConsent: async () => {
      await app.launch({isFirstLaunch: true});
      await pressButton('I understand');
    },

    acceptConsent: async () => {
      await app.openConsent();
      await pressButton('Turn on notifications');
    },

    launchRegistered: async () => {
      await app.acceptConsent();
      await waitUntil(() =>
        expect(selectArePrefsConfirmed(app.store.getState())).toBe(true),
      );
    },

    /** Unlike a plain restart, it does not answer the consent screen again. */
    relaunch: () => app.restart({isFirstLaunch: true}),

    getServerPrefs: () => app.backend.prefsByDeviceId.get(DEVICE_ID),

    waitForServerPrefs: expectedPrefs =>
      waitUntil(() =>
        expect(app.getServerPrefs()).toMatchObject(expectedPrefs),
      ),

    listDeviceRequests: () =>
      app.backend.requests.filter(request => request.includes('/devices/')),

    /** Holds the requests with `method` until `release` is called. */
    holdRequests: method => {
      const heldRequests = [];
      const {interceptor} = app.backend;
      app.backend.interceptor = (request, response, next) =>
        request.method === method && request.path.startsWith('/devices/')
          ? heldRequests.push(next)
          : next();
      return {
        waitForRequest: () =>
          waitUntil(() => expect(heldRequests).toHaveLength(1)),
        release: () => {
          app.backend.interceptor = interceptor;
          heldRequests.forEach(next => next());
        },
      };
    },

    /** Makes `method` of the key-value storage reject for `failingKey`. Returns the spy. */
    failStorage: (method, failingKey) => {
      const {keyValueStorage} = app.adapters;
      const callStorage = keyValueStorage[method];
      return jest
        .spyOn(keyValueStorage, method)
        .mockImplementation((key, value) =>
          key === failingKey
            ? Promise.reject(new Error('Storage failed.'))
            : callStorage(key, value),
        );
    },
  });
};

/** A notification test app with the production PushService on the fake adapters. */
export const setUpPollingTestApp = () => {
  const app = setUpNotificationTestApp();
  const {quit} = app;

  const replacePushService = () => {
    app.adapters.pushService = createPollingPushService(app.adapters);
  };

  beforeEach(replacePushService);

  return Object.assign(app, {
    /** Also discards the PushService's memory. */
    quit: () => quit().then(replacePushService),

    publishNotifications: (...fieldSets) =>
      app.backend.content.notifications.push(
        ...fieldSets.map(buildNotification),
      ),

    runBackgroundFetch: () =>
      waitForPromise(app.adapters.backgroundFetch.runScheduledTask()),

    listDisplayedTitles: () =>
      app.adapters.localNotifications.displayedNotifications.map(
        ({title}) => title,
      ),
  });
};
