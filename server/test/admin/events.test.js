import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getFieldError,
  getFieldValue,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createEvent} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the event form', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitEvent = fields =>
    browser.submitContent('/admin/events/new', {
      'en.title': 'Picnic',
      startsAt: '2027-07-01T18:00',
      ...fields,
    });

  it('reads the start in the chosen zone', async () => {
    await submitEvent({
      startsAt: '2027-07-01T18:00',
      timeZone: 'Europe/Helsinki',
    });

    const [{startsAt}] = await fetchItems(server, '/events');
    assert.equal(startsAt, '2027-07-01T15:00:00.000Z');
  });

  it('reads the end in the chosen zone', async () => {
    await submitEvent({
      endsAt: '2027-07-01T20:00',
      timeZone: 'Europe/Helsinki',
    });

    const [{endsAt}] = await fetchItems(server, '/events');
    assert.equal(endsAt, '2027-07-01T17:00:00.000Z');
  });

  it('saves the button text of each language for the same link', async () => {
    await submitEvent({
      linkUrl1: 'https://example.com/picnic',
      'en.linkLabel1': 'Register',
      'de.title': 'Picknick',
      'de.linkLabel1': 'Anmelden',
    });

    const [{registrationLinks}] = await fetchItems(server, '/events?lang=de');
    assert.deepEqual(registrationLinks, [
      {label: 'Anmelden', url: 'https://example.com/picnic'},
    ]);
  });

  for (const [lang, expectedTitles] of [
    ['sk', ['Picnic']],
    ['fi', []],
  ]) {
    it(`with a Czech and Slovak audience lists ${expectedTitles.length} for ${lang}`, async () => {
      await submitEvent({audience: ['cs', 'sk']});

      assert.deepEqual(
        await fetchFieldValues(server, `/events?lang=${lang}`, 'title'),
        expectedTitles,
      );
    });
  }

  it('shows the times in the event’s zone', async () => {
    const {id} = await createEvent(server, {
      startsAt: new Date('2027-07-01T15:00:00Z'),
      timeZone: 'Europe/Helsinki',
    });

    const page = await browser.openPage(`/admin/events/${id}`);

    assert.equal(getFieldValue(page, 'startsAt'), '2027-07-01T18:00');
  });

  it('makes an event without a location an online event', async () => {
    await submitEvent({'en.location': ''});

    const [{location}] = await fetchItems(server, '/events');
    assert.equal(location, null);
  });

  it('saves the registration links and skips an empty row', async () => {
    await submitEvent({
      'en.linkLabel2': 'Register',
      linkUrl2: ' https://example.com/picnic ',
    });

    const [{registrationLinks}] = await fetchItems(server, '/events');
    assert.deepEqual(registrationLinks, [
      {label: 'Register', url: 'https://example.com/picnic'},
    ]);
  });

  it('reports every error at once', async () => {
    const {$} = await submitEvent({
      'en.title': '',
      endsAt: '2027-07-01T17:00',
      'en.linkLabel1': 'Register',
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
      {linkUrl1: 'https://example.com'},
      'en.linkLabel1',
      /button text/,
    ],
    [
      'a javascript: link',
      {'en.linkLabel1': 'Go', linkUrl1: 'javascript:alert(1)'},
      'linkUrl1',
      /https:\/\//,
    ],
  ]) {
    it(`rejects ${description}`, async () => {
      assert.match(
        getFieldError(await submitEvent(fields), name),
        expectedError,
      );
    });
  }
});
