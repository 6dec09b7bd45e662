import pLimit from 'p-limit';
import {persistStore} from 'redux-persist';
import {createI18n} from './i18n/createI18n';
import {createHttpClient} from './services/api/createHttpClient';
import {createAppStore} from './store/createAppStore';
import {applyLanguage} from './store/languageListener';
import {pollNotifications} from './store/notifications/pollNotifications';
import {syncPushService} from './store/notifications/syncPushRegistration';

/**
 * The composition root. index.js passes the adapters of src/services/native;
 * the preview and the tests pass their own with the same interfaces.
 *
 * @param {{config: typeof import('./config/buildConfig').buildConfig, adapters: object}} options
 */
export const createRuntime = ({config, adapters}) => {
  const i18n = createI18n();
  const store = createAppStore({
    config,
    adapters,
    i18n,
    httpClient: createHttpClient(config),
    // Runs the registration's requests and the deliveries one at a time.
    enqueueNotificationTask: pLimit(1),
  });

  /** Resolves when the persisted state and its language are loaded. */
  const rehydration = new Promise(resolve =>
    persistStore(store, null, resolve),
  ).then(() => store.dispatch(applyLanguage()));

  // A process that the system starts in the background may never mount the app.
  rehydration.then(() => store.dispatch(syncPushService()));
  adapters.backgroundFetch.setTask(() =>
    rehydration.then(() => store.dispatch(pollNotifications())),
  );

  return {config, adapters, i18n, store, rehydration};
};
