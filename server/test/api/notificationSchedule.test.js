import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {fetchNotificationTitles, registerDevice} from '../support/devices.js';
import {
  createEvent,
  createNewsletter,
  deleteItem,
  unpublishItem,
} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a notification', () => {
  const server = setUpTestServer();
  const publishNewsletter = (title, time) =>
    createNewsletter(server, {
      title,
      publishedAt: new Date(time),
      notifyReaders: true,
    });
  const fetchTitlesAt = time => {
    server.clock.setTime(time);
    return fetchNotificationTitles(server);
  };

  beforeEach(() => {
    server.clock.setTime('2027-06-08T12:00:00Z');
    return registerDevice(server);
  });

  it('is still listed after it was fetched', async () => {
    await publishNewsletter('Harvest', '2027-06-08T12:00:00Z');
    await fetchTitlesAt('2027-06-08T13:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-08T14:00:00Z'), ['Harvest']);
  });

  it('is listed before a later one', async () => {
    await publishNewsletter('Later', '2027-06-10T12:00:00Z');
    await publishNewsletter('Earlier', '2027-06-09T12:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-11T12:00:00Z'), [
      'Earlier',
      'Later',
    ]);
  });

  it('of a scheduled item waits for its publication time', async () => {
    await publishNewsletter('Harvest', '2027-06-20T08:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-20T07:59:59Z'), []);
  });

  it('of a scheduled item appears at its publication time', async () => {
    await publishNewsletter('Harvest', '2027-06-20T08:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-20T08:00:00Z'), ['Harvest']);
  });

  it('of a backdated item appears at once', async () => {
    await publishNewsletter('Harvest', '2027-06-07T08:00:00Z');

    assert.deepEqual(await fetchNotificationTitles(server), ['Harvest']);
  });

  it('lasts 7 days', async () => {
    await publishNewsletter('Harvest', '2027-06-08T12:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-15T12:00:00Z'), ['Harvest']);
  });

  it('expires after 7 days', async () => {
    await publishNewsletter('Harvest', '2027-06-08T12:00:00Z');

    assert.deepEqual(await fetchTitlesAt('2027-06-15T12:00:01Z'), []);
  });

  for (const [description, time, expected] of [
    ['lasts while the event runs', '2027-06-09T13:59:59Z', ['Picnic']],
    ['expires when the event ends', '2027-06-09T14:00:00Z', []],
  ]) {
    it(`of an event ${description}`, async () => {
      await createEvent(server, {
        title: 'Picnic',
        startsAt: new Date('2027-06-09T10:00:00Z'),
        endsAt: new Date('2027-06-09T14:00:00Z'),
        notifyReaders: true,
      });

      assert.deepEqual(await fetchTitlesAt(time), expected);
    });
  }

  it('does not exist for a draft', async () => {
    await createNewsletter(server, {publishedAt: null, notifyReaders: true});

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it('is withdrawn when its item is unpublished', async () => {
    const item = await publishNewsletter('Harvest', '2027-06-08T12:00:00Z');

    await unpublishItem(server, item);

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it('never appears when its scheduled item is unpublished', async () => {
    const item = await publishNewsletter('Harvest', '2027-06-20T08:00:00Z');

    await unpublishItem(server, item);

    assert.deepEqual(await fetchTitlesAt('2027-06-20T09:00:00Z'), []);
  });

  it('is withdrawn when its item is deleted', async () => {
    const item = await publishNewsletter('Harvest', '2027-06-08T12:00:00Z');

    await deleteItem(server, item);

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });
});
