import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {setUpTestServer} from '../support/testServer.js';

const PROPERTY_OPTIONS = {seed: 20270608, numRuns: 60};

const anyText = fc.oneof(
  fc.string({unit: 'binary', maxLength: 120}),
  fc.string(),
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    '\\',
    "';--",
    '%',
    '__proto__',
    '1e309',
    '-1',
    '9'.repeat(30),
  ),
);

// Mostly valid values take a request past the validator, where a 500 could occur.
const allowAnyText = validValue =>
  fc.oneof({weight: 3, arbitrary: validValue}, anyText);

const timeOfDay = allowAnyText(
  fc.constantFrom('00:00', '07:00', '23:59', '24:00'),
);
const lang = allowAnyText(fc.constant('en'));
const pageFields = {
  lang,
  missingLang: lang,
  q: anyText,
  limit: allowAnyText(fc.integer({min: 0, max: 51})),
  cursor: allowAnyText(
    fc
      .tuple(fc.integer({min: -1e14, max: 1e14}), fc.uuid())
      .map(parts => parts.join('_')),
  ),
};

/** The first of `fields` is always present. */
const buildQueryUrl = (path, fields) =>
  fc
    .record(fields, {requiredKeys: Object.keys(fields).slice(0, 1)})
    .map(query => `${path}?${new URLSearchParams(query)}`);

const buildListUrl = (path, extraFields) =>
  buildQueryUrl(path, {...pageFields, ...extraFields});

const buildItemUrl = (template, validValue = fc.uuid()) =>
  fc
    .oneof(
      validValue,
      anyText.map(encodeURIComponent),
      fc.constantFrom('%', '%E0%A4', '..%2F..'),
    )
    .map(segment => template.replace('*', () => segment));

const devicePrefs = fc.record({
  consent: fc.boolean(),
  topics: fc.record({
    news: fc.boolean(),
    events: fc.boolean(),
    advice: fc.boolean(),
  }),
  quietEnabled: fc.boolean(),
  quietStart: timeOfDay,
  quietEnd: timeOfDay,
  lang,
  timeZone: allowAnyText(
    fc.constantFrom('Europe/Kyiv', 'utc', '+05:30', 'Etc/GMT-14'),
  ),
});

const ENDPOINTS = {
  'GET /newsletters': {url: buildListUrl('/newsletters', {topic: anyText})},
  'GET /newsletters/{id}': {url: buildItemUrl('/newsletters/*')},
  'GET /newsletter-summaries': {
    url: buildQueryUrl('/newsletter-summaries', {
      ids: allowAnyText(fc.array(fc.uuid())),
      q: anyText,
    }),
  },
  'GET /topics': {url: buildQueryUrl('/topics', {lang})},
  'GET /claim-terms': {url: buildQueryUrl('/claim-terms', {lang})},
  'GET /testimonials': {
    url: buildListUrl('/testimonials', {
      productIds: allowAnyText(fc.array(fc.uuid())),
    }),
  },
  'GET /advice': {url: buildListUrl('/advice')},
  'GET /advice/{id}': {url: buildItemUrl('/advice/*')},
  'GET /products': {url: buildItemUrl('/products?*')},
  'GET /events': {url: buildQueryUrl('/events', {lang})},
  'GET /events/{id}': {url: buildItemUrl('/events/*')},
  'GET /events/{id}/calendar.ics': {
    url: buildItemUrl('/events/*/calendar.ics'),
  },
  'GET /health': {url: buildItemUrl('/health?*')},
  'GET /profiles/{memberId}': {
    url: buildItemUrl('/profiles/*', fc.stringMatching(/^\w{3,21}$/)),
  },
  'GET /media/{fileName}': {
    url: buildItemUrl('/media/*', fc.constant('a'.repeat(5000))),
  },
  'GET /articles/{id}': {url: buildItemUrl('/articles/*')},
  'GET /invitations/{id}': {url: buildItemUrl('/invitations/*')},
  'GET /devices/{deviceId}/notifications': {
    url: buildItemUrl('/devices/*/notifications'),
  },
  'DELETE /devices/{deviceId}': {url: buildItemUrl('/devices/*')},
  'PUT /devices/{deviceId}/prefs': {
    url: fc.constant('/devices/device-0001/prefs'),
    body: fc.oneof(
      {weight: 3, arbitrary: devicePrefs.map(prefs => JSON.stringify(prefs))},
      fc.json(),
      anyText,
    ),
  },
};

describe('arbitrary requests', () => {
  const server = setUpTestServer();

  for (const [endpoint, fields] of Object.entries(ENDPOINTS)) {
    const method = endpoint.split(' ')[0].toLowerCase();

    it(`never get a server error from ${endpoint}`, () =>
      fc.assert(
        fc.asyncProperty(fc.record(fields), async ({url, body}) => {
          const {status} = await server.client[method](url)
            .type('json')
            .send(body);

          assert.ok(status < 500, `The status is ${status}.`);
        }),
        PROPERTY_OPTIONS,
      ));
  }
});
