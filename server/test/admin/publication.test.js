import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getFieldError,
  getFieldValue,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createAdvice} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {INITIAL_TIME, setUpTestServer} from '../support/testServer.js';

describe('publication', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitAdvice = (fields, {id = 'new', revision} = {}) =>
    browser.submitContent(`/admin/advice/${id}`, {
      revision,
      'en.question': 'Why?',
      'en.answer': 'Because.',
      ...fields,
    });
  const fetchPublicationTimes = () =>
    fetchFieldValues(server, '/advice?lang=en', 'publishedAt');

  it('is immediate without a time', async () => {
    await submitAdvice({intent: 'publish'});

    assert.deepEqual(await fetchPublicationTimes(), [
      INITIAL_TIME.toISOString(),
    ]);
  });

  it('does not happen to a draft whose entered time has passed', async () => {
    await submitAdvice({intent: 'save', publishAt: '2027-06-01T09:00'});

    assert.deepEqual(await fetchPublicationTimes(), []);
  });

  it('keeps the time entered on a draft', async () => {
    const response = await submitAdvice({
      intent: 'save',
      publishAt: '2027-07-01T09:00',
      timeZone: 'Asia/Tokyo',
    });

    const page = await browser.openPage(response.get('Location'));

    assert.equal(getFieldValue(page, 'publishAt'), '2027-07-01T09:00');
    assert.equal(getFieldValue(page, 'timeZone'), 'Asia/Tokyo');
  });

  it('waits for a scheduled time', async () => {
    await submitAdvice({publishAt: '2027-07-01T09:00'});

    assert.deepEqual(await fetchPublicationTimes(), []);
  });

  it('happens at the scheduled time of the chosen zone', async () => {
    await submitAdvice({
      publishAt: '2027-07-01T09:00',
      timeZone: 'America/New_York',
    });

    server.clock.setTime('2027-07-01T13:00:00Z');

    assert.deepEqual(await fetchPublicationTimes(), [
      '2027-07-01T13:00:00.000Z',
    ]);
  });

  it('can be brought forward with Publish now', async () => {
    const item = await createAdvice(server, {
      publishedAt: new Date('2027-07-01T07:00:00Z'),
    });

    await submitAdvice(
      {intent: 'publishNow', publishAt: '2027-07-01T09:00'},
      item,
    );

    assert.deepEqual(await fetchPublicationTimes(), [
      INITIAL_TIME.toISOString(),
    ]);
  });

  it('is not triggered by saving a scheduled item without its time', async () => {
    const item = await createAdvice(server, {
      publishedAt: new Date('2027-07-01T07:00:00Z'),
    });

    const page = await submitAdvice({intent: 'save', publishAt: ''}, item);

    assert.match(getFieldError(page, 'publishAt'), /time in the future/);
  });

  it('keeps its exact time when a published item is saved', async () => {
    const item = await createAdvice(server, {
      publishedAt: new Date('2027-06-01T07:00:12.345Z'),
    });

    await submitAdvice({intent: 'save', publishAt: '2027-06-01T09:00'}, item);

    assert.deepEqual(await fetchPublicationTimes(), [
      '2027-06-01T07:00:12.345Z',
    ]);
  });

  it('is not undone by saving a published item with a future time', async () => {
    const item = await createAdvice(server);

    const page = await submitAdvice(
      {intent: 'save', publishAt: '2027-07-01T09:00'},
      item,
    );

    assert.match(getFieldError(page, 'publishAt'), /unpublish it first/);
  });

  for (const [name, value, expectedError] of [
    ['publishAt', '2028-03-26T02:30', /02:30 does not exist.*Europe\/Prague/],
    ['publishAt', '2027-10-31T02:30', /02:30 occurs twice.*Europe\/Prague/],
    ['publishAt', '2027-02-30T09:00', /Enter a date and a time/],
    ['publishAt', '0027-07-01T09:00', /between 2000 and 2099/],
    ['timeZone', 'Europe/Atlantis', /Choose a time zone/],
  ]) {
    it(`rejects ${value} as ${name}`, async () => {
      const page = await submitAdvice({[name]: value});

      assert.match(getFieldError(page, name), expectedError);
    });
  }

  for (const [action, expectedQuestion] of [
    ['unpublish', 'Unpublish this advice?'],
    ['delete', 'Delete this advice?'],
  ]) {
    it(`continues while ${action} asks for confirmation`, async () => {
      const {id} = await createAdvice(server);

      const page = await browser.openPage(`/admin/advice/${id}/${action}`);

      assert.equal(getText(page, 'h1'), expectedQuestion);
      assert.equal((await fetchPublicationTimes()).length, 1);
    });

    it(`ends when ${action} is confirmed`, async () => {
      const {id} = await createAdvice(server);

      await browser.submitForm(`/admin/advice/${id}/${action}`);

      assert.deepEqual(await fetchPublicationTimes(), []);
    });
  }
});
