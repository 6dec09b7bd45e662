import {persistStore} from 'redux-persist';
import {createI18n} from './i18n/createI18n';
import {createHttpClient} from './services/api/createHttpClient';
import {createAppStore} from './store/createAppStore';
import {applyLanguage} from './store/languageListener';
import {
  fetchNotifications,
  readPhoneSettings,
} from './store/notifications/notificationThunks';
import {syncPushService} from './store/notifications/syncPushRegistration';

/**
 * What the app passes to `adapters.createPushService`.
 *
 * @typedef {object} PushServiceContext
 * @property {import('i18next').i18n} i18n
 * @property {() => Promise<void>} refreshRegistration
 *   Calls `register` or `unregister` according to the stored preferences.
 * @property {(deviceId: string) => Promise<import('./services/api/types').Notification[]>} fetchNotifications
 */

/**
 * The composition root. index.js passes the adapters of src/services/native;
 * the preview and the tests pass their own with the same interfaces.
 *
 * @param {{config: typeof import('./config/buildConfig').buildConfig, adapters: object}} options
 */
export const createRuntime = ({config, adapters}) => {
  const i18n = createI18n();
  const httpClient = createHttpClient(config);

  const refreshRegistration = async () => {
    await rehydration;
    await store.dispatch(readPhoneSettings());
    await store.dispatch(syncPushService());
  };
  const pushService = adapters.createPushService({
    i18n,
    refreshRegistration,
    fetchNotifications: deviceId =>
      store.dispatch(fetchNotifications(deviceId)),
  });

  const store = createAppStore({
    config,
    adapters,
    i18n,
    httpClient,
    pushService,
  });

  /** Resolves when the persisted state and its language are loaded. */
  const rehydration = new Promise(resolve =>
    persistStore(store, null, resolve),
  ).then(() => store.dispatch(applyLanguage()));

  // A process that the system starts in the background may never mount the app.
  refreshRegistration();

  return {config, adapters, i18n, pushService, store, rehydration};
};
