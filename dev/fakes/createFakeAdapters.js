import {View} from 'react-native';
import {createBufferedEvent} from './createBufferedEvent';
import {
  createFakeBackgroundFetch,
  createFakeLocalNotifications,
  createFakeNotificationPermission,
} from './fakeNotificationAdapters';
import {createFakePushService} from './fakePushService';
import {createFakeFileStorage, createFakeKeyValueStorage} from './fakeStorage';
import {createFakeStudioAdapters} from './fakeStudioAdapters';
import FakeWebView from './FakeWebView';

const createFakeNetwork = () => {
  const listeners = new Set();
  const network = {
    /** Assigning it is a change that the system does not report until `refresh`. */
    isConnected: true,
    subscribe: listener => {
      listeners.add(listener);
      listener(network.isConnected);
      return () => listeners.delete(listener);
    },
    refresh: async () =>
      listeners.forEach(listener => listener(network.isConnected)),
    setConnected: isConnected => {
      network.isConnected = isConnected;
      network.refresh();
    },
  };
  return network;
};

const createFakePhoneLocale = () => {
  const settings = {
    languageTags: ['en-GB'],
    timeZone: 'Europe/Prague',
    uses24HourClock: true,
  };
  return {
    readSettings: () => ({...settings}),
    changeSettings: changes => Object.assign(settings, changes),
  };
};

const FakeTimePicker = props => <View testID="time-picker" {...props} />;

const FakeVideoPlayer = props => <View testID="video-player" {...props} />;

/** In-memory adapters. Each has its native twin's interface, and records its effects. */
export const createFakeAdapters = () => {
  const browser = {
    isOpen: false,
    openedUrls: [],
    openUrl: async url => {
      browser.isOpen = true;
      browser.openedUrls.push(url);
    },
    close: () => {
      browser.isOpen = false;
    },
  };
  const errors = [];
  const notificationPermission = createFakeNotificationPermission();
  const pushService = createFakePushService(notificationPermission);
  const systemAppearance = {
    setTheme: themeName => {
      systemAppearance.themeName = themeName;
    },
  };
  const splashScreen = {
    isVisible: true,
    hide: () => {
      splashScreen.isVisible = false;
    },
  };

  return {
    ...createFakeStudioAdapters(),
    backgroundFetch: createFakeBackgroundFetch(),
    browser,
    crashReporter: {errors, recordError: error => errors.push(error)},
    deviceInfo: {
      getAppVersion: () => '1.2.3',
      getDeviceId: async () => 'device-0001',
    },
    fileStorage: createFakeFileStorage(),
    incomingLinks: createBufferedEvent(),
    keyValueStorage: createFakeKeyValueStorage(),
    localNotifications: createFakeLocalNotifications(),
    network: createFakeNetwork(),
    notificationPermission,
    phoneLocale: createFakePhoneLocale(),
    pushService,
    splashScreen,
    systemAppearance,
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
    WebView: FakeWebView,
  };
};
