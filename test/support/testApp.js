import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../../App';
import {startFakeBackend} from '../../dev/fakeBackend/startFakeBackend.cjs';
import {createFakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {createRuntime} from '../../src/createRuntime';
import {FIRST_LAUNCH_ACTIONS} from './firstLaunch';
import {advanceTime} from './time';

const TEST_CONFIG = {
  shopUrl: 'https://shop.example',
  officeUrl: 'https://office.example',
  registrationUrl: 'https://www.example/register',
  presentationsUrl: 'https://www.example/presentations',
  catalogUrl: 'https://www.example/catalog',
  supportUrl: 'https://www.example/support',
  profileUrl: 'https://shop.example/account',
  privacyUrl: 'https://shop.example/privacy',
  accountDeletionUrl: 'https://shop.example/account/delete',
  businessDomain: 'members.example',
};

// redux-persist writes one key per timer tick.
const PERSISTENCE_DELAY_MS = 50;

/**
 * Call it at the top of a test file. Each test gets its own fake `backend` and
 * fake `adapters`, arranges them, and then calls `launch`.
 */
export const setUpTestApp = () => {
  const appStateListeners = new Set();

  const app = {
    /** Renders the whole app. It opens on News unless `isFirstLaunch`. */
    launch: async ({isFirstLaunch = false} = {}) => {
      const runtime = createRuntime(app);
      app.store = runtime.store;
      if (!isFirstLaunch) {
        runtime.rehydration.then(() =>
          FIRST_LAUNCH_ACTIONS.forEach(action =>
            runtime.store.dispatch(action),
          ),
        );
      }
      render(<App runtime={runtime} />);
      await advanceTime(0);
    },

    /** Keeps only what the adapters have stored. */
    quit: async () => {
      await advanceTime(PERSISTENCE_DELAY_MS);
      screen.unmount();
    },

    restart: async options => {
      await app.quit();
      await app.launch(options);
    },

    setAirplaneMode: isEnabled =>
      act(async () => {
        app.backend.isOffline = isEnabled;
        app.adapters.network.setConnected(!isEnabled);
      }),

    reconnectNetwork: async () => {
      await app.setAirplaneMode(true);
      await app.setAirplaneMode(false);
    },

    restartOffline: async () => {
      await app.setAirplaneMode(true);
      await app.restart();
    },

    tapNotification: (topic, {id}) =>
      act(async () =>
        app.adapters.pushService.emitOpen({topic, contentId: id}),
      ),

    changeAppState: appState =>
      act(async () =>
        appStateListeners.forEach(listener => listener(appState)),
      ),

    returnToForeground: () => app.changeAppState('active'),

    /** The app reads the new language when it returns to the foreground. */
    changePhoneLanguage: languageTag => {
      app.adapters.phoneLocale.changeSettings({languageTags: [languageTag]});
      return app.returnToForeground();
    },
  };

  beforeEach(async () => {
    app.backend = await startFakeBackend();
    app.adapters = createFakeAdapters();
    app.config = {...TEST_CONFIG, apiUrl: app.backend.url};
    AppState.addEventListener.mockImplementation((eventName, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
  });

  afterEach(() => app.backend.stop());

  return app;
};
