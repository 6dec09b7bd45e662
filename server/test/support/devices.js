import {fetchFieldValues} from './requests.js';

export const DEVICE_PATH = '/devices/phone-0001';
export const NOTIFICATIONS_PATH = `${DEVICE_PATH}/notifications`;

/** Sends valid preferences, with all topics on, changed by `overrides`. */
export const putDevicePrefs = (server, overrides, devicePath = DEVICE_PATH) =>
  server.client.put(`${devicePath}/prefs`).send({
    consent: true,
    quietEnabled: false,
    quietStart: '22:00',
    quietEnd: '07:00',
    lang: 'en',
    timeZone: 'Europe/Prague',
    ...overrides,
    topics: {news: true, events: true, advice: true, ...overrides?.topics},
  });

export const registerDevice = (server, overrides, devicePath) =>
  putDevicePrefs(server, overrides, devicePath).expect(204);

export const fetchNotificationTitles = server =>
  fetchFieldValues(server, NOTIFICATIONS_PATH, 'title');
