import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {fetchNotificationTitles, registerDevice} from '../support/devices.js';
import {createNewsletter} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

// Each time is written as the device's wall clock, with its UTC offset.
const CASES = {
  'across midnight': {
    prefs: {timeZone: 'Europe/Prague', quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: [
      '2027-06-08T22:00:00+02:00',
      '2027-06-09T00:00:00+02:00',
      '2027-06-09T06:59:59+02:00',
    ],
    deliveryTimes: ['2027-06-08T21:59:59+02:00', '2027-06-09T07:00:00+02:00'],
  },
  'within one day': {
    prefs: {
      timeZone: 'America/New_York',
      quietStart: '00:00',
      quietEnd: '13:30',
    },
    quietTimes: ['2027-06-09T00:00:00-04:00', '2027-06-09T13:29:59-04:00'],
    deliveryTimes: ['2027-06-08T23:59:59-04:00', '2027-06-09T13:30:00-04:00'],
  },
  'that end at midnight': {
    prefs: {timeZone: 'UTC', quietStart: '20:00', quietEnd: '00:00'},
    quietTimes: ['2027-06-08T23:59:59Z'],
    deliveryTimes: ['2027-06-09T00:00:00Z'],
  },
  'in a half-hour time zone': {
    prefs: {timeZone: 'Asia/Kolkata', quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: ['2027-06-08T22:00:00+05:30', '2027-06-09T06:59:59+05:30'],
    deliveryTimes: ['2027-06-08T21:59:59+05:30', '2027-06-09T07:00:00+05:30'],
  },
  "at Android's fixed offset": {
    prefs: {timeZone: 'GMT+01:00', quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: ['2027-06-08T22:00:00+01:00', '2027-06-09T06:59:59+01:00'],
    deliveryTimes: ['2027-06-08T21:59:59+01:00', '2027-06-09T07:00:00+01:00'],
  },
  "at iOS's fixed offset": {
    prefs: {timeZone: 'GMT-0330', quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: ['2027-06-08T22:00:00-03:30'],
    deliveryTimes: ['2027-06-08T21:59:59-03:30'],
  },
  'on both daylight-saving nights': {
    prefs: {timeZone: 'Europe/Kyiv', quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: ['2027-03-28T06:59:59+03:00', '2027-10-31T06:59:59+02:00'],
    deliveryTimes: ['2027-03-28T07:00:00+03:00', '2027-10-31T07:00:00+02:00'],
  },
  'that end in the hour that daylight saving skips': {
    prefs: {timeZone: 'Europe/Prague', quietStart: '22:00', quietEnd: '02:30'},
    quietTimes: ['2027-03-28T01:59:59+01:00'],
    deliveryTimes: ['2027-03-28T03:00:00+02:00'],
  },
  'that cover the hour that daylight saving repeats': {
    prefs: {timeZone: 'Europe/Prague', quietStart: '02:00', quietEnd: '03:00'},
    quietTimes: ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00+01:00'],
    deliveryTimes: ['2027-10-31T03:00:00+01:00'],
  },
  'that are turned off': {
    prefs: {quietEnabled: false, quietStart: '22:00', quietEnd: '07:00'},
    quietTimes: [],
    deliveryTimes: ['2027-06-08T23:00:00+02:00'],
  },
};

describe('quiet hours', () => {
  const server = setUpTestServer();

  /** Publishes "Harvest" one day before `time`, and fetches at `time`. */
  const fetchTitlesAt = async (time, prefs) => {
    server.clock.setTime(Date.parse(time) - DAY_MS);
    await registerDevice(server, {quietEnabled: true, ...prefs});
    await createNewsletter(server, {title: 'Harvest', notifyReaders: true});
    server.clock.setTime(time);
    return fetchNotificationTitles(server);
  };

  for (const [name, {prefs, quietTimes, deliveryTimes}] of Object.entries(
    CASES,
  )) {
    for (const time of quietTimes) {
      it(`${name} withhold a notification at ${time}`, async () => {
        assert.deepEqual(await fetchTitlesAt(time, prefs), []);
      });
    }
    for (const time of deliveryTimes) {
      it(`${name} release a notification at ${time}`, async () => {
        assert.deepEqual(await fetchTitlesAt(time, prefs), ['Harvest']);
      });
    }
  }
});
