import {persistStore} from 'redux-persist';
import {createI18n} from './i18n/createI18n';
import {createHttpClient} from './services/api/createHttpClient';
import {createAppStore} from './store/createAppStore';
import {applyLanguage} from './store/languageListener';

/**
 * The composition root. index.js passes the adapters of src/services/native;
 * the preview and the tests pass their own with the same interfaces.
 *
 * @param {{config: typeof import('./config/buildConfig').buildConfig, adapters: object}} options
 */
export const createRuntime = ({config, adapters}) => {
  const i18n = createI18n();
  const httpClient = createHttpClient(config);
  const store = createAppStore({config, adapters, i18n, httpClient});

  /** Resolves when the persisted state and its language are loaded. */
  const rehydration = new Promise(resolve =>
    persistStore(store, null, resolve),
  ).then(() => store.dispatch(applyLanguage()));

  return {config, adapters, i18n, store, rehydration};
};
