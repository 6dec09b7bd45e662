import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import isPlainObject from 'lodash-es/isPlainObject.js';
import mapValues from 'lodash-es/mapValues.js';
import {registerDevice} from '../support/devices.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpUpgradedServer} from '../support/testServer.js';
import {DIRECTORY, RECORDED_RESPONSES} from './fixture.js';

/** Strips the properties that `recorded` lacks, which the 1.0.0 app ignores. */
const stripAddedProperties = (value, recorded) => {
  if (Array.isArray(value)) {
    return value.map((item, index) =>
      stripAddedProperties(item, recorded?.[index]),
    );
  }
  return isPlainObject(value) && isPlainObject(recorded)
    ? mapValues(recorded, (child, key) =>
        stripAddedProperties(value[key], child),
      )
    : value;
};

describe('the API after an upgrade from version 1.0.0', () => {
  const server = setUpUpgradedServer(DIRECTORY);
  const fetchTitles = url => fetchFieldValues(server, url, 'title');

  for (const [url, recorded] of Object.entries(RECORDED_RESPONSES)) {
    it(`gives the recorded response to GET ${url}`, async () => {
      const {body} = await server.client.get(url).expect(200);

      assert.deepEqual(stripAddedProperties(body, recorded), recorded);
    });
  }

  for (const fileName of readdirSync(new URL('media', DIRECTORY))) {
    it(`serves /media/${fileName} unchanged`, async () => {
      const {body} = await server.client.get(`/media/${fileName}`).expect(200);

      assert.deepEqual(
        body,
        readFileSync(new URL(`media/${fileName}`, DIRECTORY)),
      );
    });
  }

  it('opens an article link that was shared earlier', async () => {
    const [{id}] = RECORDED_RESPONSES['/newsletters?lang=de'].items;

    const response = await server.client.get(`/articles/${id}`).expect(200);

    assert.match(response.text, /Die Lindenernte/);
  });

  it('publishes a scheduled newsletter at its time', async () => {
    server.clock.setTime('2027-07-01T07:00:00Z');

    const [title] = await fetchTitles('/newsletters?lang=en');

    assert.equal(title, 'July issue');
  });

  it('publishes a scheduled event at its time', async () => {
    server.clock.setTime('2027-07-01T07:00:00Z');

    assert.deepEqual(await fetchTitles('/events'), ['August picnic']);
  });

  it('sends a planned notification at its time', async () => {
    server.clock.setTime('2027-07-01T07:00:00Z');

    assert.deepEqual(
      await fetchTitles('/devices/phone-english/notifications'),
      ['July issue'],
    );
  });

  it('keeps the subscriptions of a device that repeats its registration', async () => {
    const prefs = {lang: 'de', topics: {events: false}};

    await registerDevice(server, prefs, '/devices/phone-german');

    assert.deepEqual(await fetchTitles('/devices/phone-german/notifications'), [
      'Die Lindenernte',
      'Wie lagere ich Tee?',
    ]);
  });

  it('shows its events to readers of every language', async () => {
    assert.deepEqual(await fetchTitles('/events?lang=fi'), [
      'Summer gathering',
      'First steps',
    ]);
  });
});
