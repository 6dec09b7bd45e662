import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {registerDevice} from '../support/devices.js';
import {
  createAdvice,
  createEvent,
  unpublishItem,
} from '../support/factories.js';
import {editItem} from '../support/forms.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the confirmation of Publish', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const pressPublish = async (item, changes) =>
    getText(
      await editItem(browser, item, {intent: 'publish', ...changes}),
      '.save-confirmation',
    );
  const createDraft = fields =>
    createAdvice(server, {
      publishedAt: null,
      versions: [{lang: 'en'}, {lang: 'de'}, {lang: 'fr', isReady: false}],
      ...fields,
    });
  const registerDevices = (...prefsList) =>
    Promise.all(
      prefsList.map((prefs, index) =>
        registerDevice(server, prefs, `/devices/phone-000${index}`),
      ),
    );

  it('comes before anything is published', async () => {
    await pressPublish(await createDraft());

    assert.deepEqual(await fetchItems(server, '/advice?lang=en'), []);
  });

  it('names the languages that go live', async () => {
    assert.match(
      await pressPublish(await createDraft()),
      /2 languages go live English and German\./,
    );
  });

  it('names the languages that stay hidden', async () => {
    assert.match(
      await pressPublish(await createDraft()),
      /23 languages are not ready and stay hidden In progress: French\. Missing: Bulgarian,/,
    );
  });

  it('names a translation that the same save outdates', async () => {
    const text = await pressPublish(await createDraft(), {'en.answer': 'New'});

    assert.match(text, /German is outdated/);
  });

  it('gives the time of a scheduled publication', async () => {
    const text = await pressPublish(await createDraft(), {
      publishAt: '2027-07-01T09:00',
    });

    assert.match(text, /Schedule this advice\?.*go live on 1 July, 09:00/);
  });

  it('counts the subscribed devices in the languages that go live', async () => {
    await registerDevices(
      {lang: 'en'},
      {lang: 'de'},
      {lang: 'de', topics: {advice: false}},
      {lang: 'fr'},
    );

    const text = await pressPublish(await createDraft({notifyReaders: true}));

    assert.match(text, /2 devices will be notified/);
  });

  it('counts the devices of an event’s audience, translated or not', async () => {
    await registerDevices({lang: 'cs'}, {lang: 'en'});
    const event = await createEvent(server, {
      publishedAt: null,
      audience: ['cs'],
      notifyReaders: true,
    });

    assert.match(await pressPublish(event), /1 device will be notified/);
  });

  it('notifies nobody a second time unless the editor asks again', async () => {
    const item = await createAdvice(server, {notifyReaders: true});
    await unpublishItem(server, item);

    assert.match(await pressPublish(item), /Nobody will be notified/);
  });

  it('warns that an event has ended', async () => {
    const event = await createEvent(server, {
      publishedAt: null,
      startsAt: new Date('2027-06-01T12:00:00Z'),
      notifyReaders: true,
    });

    assert.match(
      await pressPublish(event),
      /This event has ended.*Nobody will be notified/,
    );
  });

  it('names the original that an untranslated audience reads', async () => {
    const event = await createEvent(server, {
      publishedAt: null,
      audience: ['cs'],
    });

    assert.match(await pressPublish(event), /1 language goes live English\./);
  });

  it('also precedes a notification about a published item', async () => {
    await registerDevice(server);
    const item = await createAdvice(server);

    const page = await editItem(browser, item, {notifyReaders: 'on'});

    assert.match(
      getText(page, '.save-confirmation'),
      /Notify readers of this advice\?.*1 device will be notified/,
    );
  });
});
