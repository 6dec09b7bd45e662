import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  createAdvice,
  createNewsletter,
  unpublishItem,
} from '../support/factories.js';
import {assertProblem, fetchFieldValues} from '../support/requests.js';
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

  it('searches questions and answers', async () => {
    await createAdvice(server, {
      question: 'Why is honey firm?',
      answer: 'It crystallizes.',
    });
    await createAdvice(server, {question: 'Is honey vegan?', answer: 'No.'});

    const url = '/advice?lang=en&q=crystal+HONEY';

    assert.deepEqual(await fetchFieldValues(server, url, 'answer'), [
      'It crystallizes.',
    ]);
  });

  it('returns one entry', async () => {
    await createAdvice(server, {answer: 'In its tin.'});
    const [id] = await fetchFieldValues(server, '/advice?lang=en', 'id');

    const response = await server.client.get(`/advice/${id}`);

    assert.equal(response.body.answer, 'In its tin.');
  });

  it('responds with advice_not_found for a withdrawn entry', async () => {
    const item = await createAdvice(server);
    const [id] = await fetchFieldValues(server, '/advice?lang=en', 'id');

    await unpublishItem(server, item);

    assertProblem(await server.client.get(`/advice/${id}`), {
      status: 404,
      code: 'advice_not_found',
    });
  });

  it("responds with advice_not_found for a newsletter's id", async () => {
    await createNewsletter(server);
    const [id] = await fetchFieldValues(server, '/newsletters?lang=en', 'id');

    assertProblem(await server.client.get(`/advice/${id}`), {
      status: 404,
      code: 'advice_not_found',
    });
  });
});
