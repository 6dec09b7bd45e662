import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {fetchNotificationTitles, registerDevice} from '../support/devices.js';
import {
  createAdvice,
  createEvent,
  createNewsletter,
} from '../support/factories.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe("a device's language", () => {
  const server = setUpTestServer();
  const publishItem = (createItem, fields) =>
    createItem(server, {notifyReaders: true, ...fields});
  const publishTranslatedItem = (createItem, germanVersion) =>
    publishItem(createItem, {
      versions: [
        {lang: 'en', title: 'Harvest'},
        {lang: 'de', title: 'Ernte', ...germanVersion},
      ],
    });

  it('delivers nothing that was sent before it changed', async () => {
    await registerDevice(server, {lang: 'fi'});
    await publishTranslatedItem(createNewsletter);
    server.clock.setTime('2027-06-09T12:00:00Z');

    await registerDevice(server, {lang: 'de'});

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it('delivers what is sent after it changed', async () => {
    await registerDevice(server, {lang: 'en'});
    await registerDevice(server, {lang: 'de'});

    await publishTranslatedItem(createNewsletter);

    assert.deepEqual(await fetchNotificationTitles(server), ['Ernte']);
  });

  it("does not affect a notification's ID", async () => {
    await registerDevice(server, {lang: 'en'}, '/devices/phone-en');
    await registerDevice(server, {lang: 'de'}, '/devices/phone-de');
    await publishTranslatedItem(createNewsletter);

    const [english] = await fetchItems(
      server,
      '/devices/phone-en/notifications',
    );
    const [german] = await fetchItems(
      server,
      '/devices/phone-de/notifications',
    );

    assert.equal(german.id, english.id);
  });

  it('gets only events when nothing is translated into it', async () => {
    await registerDevice(server, {lang: 'fi'});
    await publishItem(createNewsletter, {lang: 'en'});
    await publishItem(createAdvice, {lang: 'en'});
    await publishItem(createEvent, {lang: 'cs', title: 'Piknik'});

    assert.deepEqual(await fetchNotificationTitles(server), ['Piknik']);
  });

  it('gets no newsletter whose translation is in progress', async () => {
    await registerDevice(server, {lang: 'de'});

    await publishTranslatedItem(createNewsletter, {isReady: false});

    assert.deepEqual(await fetchNotificationTitles(server), []);
  });

  it("gets an event's translation", async () => {
    await registerDevice(server, {lang: 'de'});

    await publishTranslatedItem(createEvent);

    assert.deepEqual(await fetchNotificationTitles(server), ['Ernte']);
  });

  it('gets an event in English while its translation is in progress', async () => {
    await registerDevice(server, {lang: 'de'});

    await publishTranslatedItem(createEvent, {isReady: false});

    assert.deepEqual(await fetchNotificationTitles(server), ['Harvest']);
  });

  it('gets only the events for its audience', async () => {
    await registerDevice(server, {lang: 'cs'});

    await publishItem(createEvent, {title: 'Prague', audience: ['cs', 'sk']});
    await publishItem(createEvent, {title: 'Lisbon', audience: ['pt']});

    assert.deepEqual(await fetchNotificationTitles(server), ['Prague']);
  });
});
