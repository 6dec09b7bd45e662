import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getFieldError,
  getFieldValue,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createEvent} from '../support/factories.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the event form', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitEvent = fields =>
    browser.submitContent('/admin/events/new', {
      title: 'Picnic',
      startsAt: '2027-07-01T18:00',
      ...fields,
    });

  it('reads the times in the chosen zone', async () => {
    await submitEvent({
      endsAt: '2027-07-01T20:00',
      timeZone: 'Europe/Helsinki',
    });

    const [{startsAt, endsAt}] = await fetchItems(server, '/events');
    assert.deepEqual(
      [startsAt, endsAt],
      ['2027-07-01T15:00:00.000Z', '2027-07-01T17:00:00.000Z'],
    );
  });

  it('shows the times in the event’s zone', async () => {
    const {id} = await createEvent(server, {
      startsAt: new Date('2027-07-01T15:00:00Z'),
      timeZone: 'Europe/Helsinki',
    });

    const page = await browser.openPage(`/admin/events/${id}`);

    assert.equal(getFieldValue(page, 'startsAt'), '2027-07-01T18:00');
  });

  it('makes an event without a place an online event', async () => {
    await submitEvent({location: ''});

    const [{location}] = await fetchItems(server, '/events');
    assert.equal(location, null);
  });

  it('saves the registration links and skips an empty row', async () => {
    await submitEvent({
      linkLabels: ['', 'Register'],
      linkUrls: ['', ' https://example.com/picnic '],
    });

    const [{registrationLinks}] = await fetchItems(server, '/events');
    assert.deepEqual(registrationLinks, [
      {label: 'Register', url: 'https://example.com/picnic'},
    ]);
  });

  it('reports every error at once', async () => {
    const {$} = await submitEvent({
      title: '',
      endsAt: '2027-07-01T17:00',
      linkLabels: 'Register',
    });

    assert.equal($('.field-error').length, 3);
  });

  for (const [description, fields, name, expectedError] of [
    ['a missing start', {startsAt: ''}, 'startsAt', /Enter the start/],
    [
      'a start that the clock change skips',
      {startsAt: '2028-03-26T02:30'},
      'startsAt',
      /does not exist/,
    ],
    [
      'an end at the start',
      {endsAt: '2027-07-01T18:00'},
      'endsAt',
      /after the start/,
    ],
    [
      'a link without button text',
      {linkUrls: 'https://example.com'},
      'linkLabels.0',
      /button text/,
    ],
    [
      'a javascript: link',
      {linkLabels: 'Go', linkUrls: 'javascript:alert(1)'},
      'linkUrls.0',
      /https:\/\//,
    ],
  ]) {
    it(`refuses ${description}`, async () => {
      assert.match(
        getFieldError(await submitEvent(fields), name),
        expectedError,
      );
    });
  }
});
