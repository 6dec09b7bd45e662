import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  DEVICE_PATH,
  fetchNotificationTitles,
  NOTIFICATIONS_PATH,
  registerDevice,
} from '../support/devices.js';
import {
  createAdvice,
  createEvent,
  createNewsletter,
} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const TOPICS = [
  {
    topic: 'news',
    createItem: createNewsletter,
    fields: {title: 'Title', excerpt: 'Body'},
    listUrl: '/newsletters?lang=en',
  },
  {
    topic: 'events',
    createItem: createEvent,
    fields: {title: 'Title', description: 'Body'},
    listUrl: '/events',
  },
  {
    topic: 'advice',
    createItem: createAdvice,
    fields: {question: 'Title', answer: 'Body'},
    listUrl: '/advice?lang=en',
  },
];

describe("a device's notifications", () => {
  const server = setUpTestServer();
  const publishItem = (createItem, fields) =>
    createItem(server, {notifyReaders: true, ...fields});

  for (const {topic, createItem, fields, listUrl} of TOPICS) {
    it(`have the ID and the texts of an item in ${topic}`, async () => {
      await registerDevice(server);
      await publishItem(createItem, fields);
      const [contentId] = await fetchFieldValues(server, listUrl, 'id');

      const items = await fetchItems(server, NOTIFICATIONS_PATH);

      assert.deepEqual(items, [
        {id: items[0].id, topic, contentId, title: 'Title', body: 'Body'},
      ]);
    });

    it(`omit ${topic} once that topic is turned off`, async () => {
      await registerDevice(server);
      await publishItem(createItem);

      await registerDevice(server, {topics: {[topic]: false}});

      assert.deepEqual(await fetchNotificationTitles(server), []);
    });

    it(`omit ${topic} published while that topic was off`, async () => {
      await registerDevice(server, {topics: {[topic]: false}});
      await publishItem(createItem);
      server.clock.setTime('2027-06-09T12:00:00Z');

      await registerDevice(server, {topics: {[topic]: true}});

      assert.deepEqual(await fetchNotificationTitles(server), []);
    });

    it(`keep ${topic} when the preferences are sent again`, async () => {
      await registerDevice(server);
      await publishItem(createItem, fields);
      server.clock.setTime('2027-06-09T12:00:00Z');

      await registerDevice(server);

      assert.deepEqual(await fetchNotificationTitles(server), ['Title']);
    });
  }

  it('are empty after a deletion and a new registration', async () => {
    await registerDevice(server);
    await publishItem(createNewsletter);
    server.clock.setTime('2027-06-09T12:00:00Z');

    await server.client.delete(DEVICE_PATH);
    await registerDevice(server);

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it('truncate a body to 500 characters', async () => {
    await registerDevice(server);
    await publishItem(createAdvice, {answer: '🌿'.repeat(600)});

    const bodies = await fetchFieldValues(server, NOTIFICATIONS_PATH, 'body');

    assert.deepEqual(bodies, ['🌿'.repeat(500)]);
  });
});
