// The browser's language, clock and connectivity act as the phone's.
import {version} from '../../../package.json';

export const phoneLocale = {
  readSettings: () => {
    const {timeZone, hour12} = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      languageTags: [...navigator.languages],
      timeZone,
      uses24HourClock: !hour12,
    };
  },
};

export const network = {
  subscribe: listener => {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    addEventListener('online', notifyListener, {signal: controller.signal});
    addEventListener('offline', notifyListener, {signal: controller.signal});
    notifyListener();
    return () => controller.abort();
  },
  // A browser misses no change.
  refresh: async () => {},
};

export const deviceInfo = {
  getAppVersion: () => version,
  getDeviceId: async () => {
    localStorage.deviceId ??= crypto.randomUUID();
    return localStorage.deviceId;
  },
};

export const browser = {
  openUrl: async url => window.open(url, '_blank', 'noopener'),
  // A browser tab does not cover the preview.
  close: () => {},
};

export const crashReporter = {
  recordError: error => console.warn('Crash report:', error),
};

export const splashScreen = {hide: () => {}};

export const systemAppearance = {
  setTheme: themeName => {
    document.body.style.colorScheme = themeName;
  },
};
