import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {NOTIFICATIONS_PATH, registerDevice} from '../support/devices.js';
import {
  createAdvice,
  createEvent,
  createNewsletter,
} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('"Notify readers"', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const publishNewsletter = (fields, id = 'new') =>
    browser.submitContent(`/admin/newsletters/${id}`, {
      'en.title': 'Harvest',
      'en.bodyMarkdown': 'Text',
      ...fields,
    });
  const fetchNotifications = field =>
    fetchFieldValues(server, NOTIFICATIONS_PATH, field);

  beforeEach(() => registerDevice(server));

  it('notifies a subscribed device', async () => {
    await publishNewsletter({notifyReaders: 'on'});

    assert.deepEqual(await fetchNotifications('title'), ['Harvest']);
  });

  it('sends nothing when it is unchecked', async () => {
    await publishNewsletter({});

    assert.deepEqual(await fetchNotifications('title'), []);
  });

  it('does not notify again when the item is edited', async () => {
    const {id} = await createNewsletter(server, {notifyReaders: true});
    const [firstId] = await fetchNotifications('id');

    await publishNewsletter(
      {'en.title': 'Edited', notifyReaders: 'on', revision: 1},
      id,
    );

    assert.deepEqual(await fetchNotifications('id'), [firstId]);
  });

  it('stays withdrawn when the item is published again without it', async () => {
    const {id} = await createNewsletter(server, {notifyReaders: true});
    await browser.submitForm(`/admin/newsletters/${id}/unpublish`);

    const response = await publishNewsletter({revision: 2}, id);

    assert.equal(response.status, 303);
    assert.deepEqual(await fetchNotifications('id'), []);
  });

  it('sends a new notification when the item is published again with it', async () => {
    const {id} = await createNewsletter(server, {notifyReaders: true});
    const [firstId] = await fetchNotifications('id');
    await browser.submitForm(`/admin/newsletters/${id}/unpublish`);

    await publishNewsletter({notifyReaders: 'on', revision: 2}, id);

    const [notification] = await fetchItems(server, NOTIFICATIONS_PATH);
    assert.notEqual(notification.id, firstId);
  });

  it('plans nothing for an event that has ended', async () => {
    await createEvent(server, {
      startsAt: new Date('2027-06-01T12:00:00Z'),
      notifyReaders: true,
    });

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, 'main h2'), 'No notifications yet');
  });

  it("is listed with an event's audience as its languages", async () => {
    await createEvent(server, {
      lang: 'en',
      audience: ['cs'],
      notifyReaders: true,
    });

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, 'td:nth-child(3)'), 'Czech');
  });

  it('is replaced by the sending time once readers were notified', async () => {
    server.clock.setTime('2027-06-08T12:00:00Z');
    const {id} = await createNewsletter(server, {notifyReaders: true});

    const page = await browser.openPage(`/admin/newsletters/${id}`);

    assert.match(getText(page, '.notification-field'), /Sent on 8 June, 14:00/);
  });

  it('is not available for testimonials', async () => {
    await browser.submitContent('/admin/testimonials/new', {
      originalLang: 'en',
      'en.text': 'Lovely',
      notifyReaders: 'on',
    });

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, 'main h2'), 'No notifications yet');
  });

  it('is listed as planned for a scheduled item', async () => {
    await createEvent(server, {
      notifyReaders: true,
      publishedAt: new Date('2027-06-20T12:00:00Z'),
    });

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, '.badge'), 'Planned');
  });

  it('is listed as sent for a published item', async () => {
    await createNewsletter(server, {notifyReaders: true});

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, '.badge'), 'Sent');
  });

  it('is listed as withdrawn for an unpublished item', async () => {
    const {id} = await createAdvice(server, {notifyReaders: true});
    await browser.submitForm(`/admin/advice/${id}/unpublish`);

    const page = await browser.openPage('/admin/notifications');

    assert.equal(getText(page, '.badge'), 'Withdrawn');
  });

  it('is listed by sending time, latest first', async () => {
    const {id} = await createAdvice(server, {
      question: 'Why?',
      notifyReaders: true,
    });
    await browser.submitForm(`/admin/advice/${id}/unpublish`);
    server.clock.setTime('2027-06-09T12:00:00Z');
    await createNewsletter(server, {title: 'Harvest', notifyReaders: true});
    await createEvent(server, {
      title: 'Picnic',
      notifyReaders: true,
      publishedAt: new Date('2027-06-20T12:00:00Z'),
    });

    const page = await browser.openPage('/admin/notifications');

    assert.deepEqual(listTexts(page, '.summary-title'), [
      'Picnic',
      'Harvest',
      'Why?',
    ]);
  });
});
