import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  getFieldValue,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createAdvice} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a save after a colleague’s change', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let url;

  beforeEach(async () => {
    url = `/admin/advice/${(await createAdvice(server)).id}`;
  });

  const saveAnswer = (answer, fields) =>
    browser.submitContent(url, {
      intent: 'save',
      revision: 1,
      'en.question': 'Why?',
      'en.answer': answer,
      ...fields,
    });
  const fetchAnswers = () =>
    fetchFieldValues(server, '/advice?lang=en', 'answer');

  it('leaves the colleague’s version in place', async () => {
    await saveAnswer('Theirs');

    await saveAnswer('Mine');

    assert.deepEqual(await fetchAnswers(), ['Theirs']);
  });

  it('returns the text with the reason', async () => {
    await saveAnswer('Theirs');

    const page = await saveAnswer('Mine');

    assert.match(
      getText(page, '.banner'),
      /colleague has saved a newer version/,
    );
    assert.equal(getFieldValue(page, 'en.answer'), 'Mine');
  });

  it('is refused again when the returned form is saved', async () => {
    await saveAnswer('Theirs');
    const page = await saveAnswer('Mine');

    const response = await saveAnswer('Mine', {
      revision: getFieldValue(page, 'revision'),
    });

    assert.equal(response.status, 409);
  });

  it('replaces the colleague’s version on request', async () => {
    await saveAnswer('Theirs');
    const {$} = await saveAnswer('Mine');

    await saveAnswer('Mine', {
      replacedRevision: $('[name="replacedRevision"]').attr('value'),
    });

    assert.deepEqual(await fetchAnswers(), ['Mine']);
  });

  it('lets exactly one of two simultaneous saves through', async () => {
    const responses = await Promise.all([
      saveAnswer('Theirs'),
      saveAnswer('Mine'),
    ]);

    assert.deepEqual(responses.map(({status}) => status).sort(), [303, 409]);
  });

  it('offers the text as a new item after a deletion', async () => {
    await browser.submitForm(`${url}/delete`);

    const page = await saveAnswer('Mine');

    assert.equal(page.$('.record-form').attr('action'), '/admin/advice/new');
    assert.equal(getFieldValue(page, 'en.answer'), 'Mine');
  });
});
