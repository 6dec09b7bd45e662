import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createAdvice} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('advice', () => {
  const server = setUpTestServer();
  const fetchAnswers = lang =>
    fetchFieldValues(server, `/advice?lang=${lang}`, 'answer');

  it('lists the entries in the requested language', async () => {
    await createAdvice(server, {lang: 'en', answer: 'In its tin.'});
    await createAdvice(server, {lang: 'fr', answer: 'Dans sa boîte.'});

    assert.deepEqual(await fetchAnswers('fr'), ['Dans sa boîte.']);
  });

  it('omits a draft', async () => {
    await createAdvice(server, {publishedAt: null});

    assert.deepEqual(await fetchAnswers('en'), []);
  });
});
