import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import times from 'lodash-es/times.js';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {createAdvice, createProduct} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const LIST_URL = '/advice?lang=en';

describe('the response cache', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  /** Factories bypass the back office, so the cached list stays empty. */
  const cacheEmptyListAndAddEntry = async () => {
    await fetchItems(server, LIST_URL);
    await createAdvice(server);
  };

  it('runs one query for 50 concurrent misses', async ({mock}) => {
    const query = mock.method(server.pool, 'query');

    await Promise.all(times(50, () => fetchItems(server, LIST_URL)));

    assert.equal(query.mock.callCount(), 1);
  });

  it('does not store an error', async ({mock}) => {
    const failQuery = () => Promise.reject(new Error('Query read timeout'));
    mock.method(server.pool, 'query', failQuery, {times: 1});
    await server.client.get(LIST_URL).expect(503);

    assert.equal((await server.client.get(LIST_URL)).status, 200);
  });

  it('does not store rows that were read before a write', async ({mock}) => {
    const {id} = await createProduct(server, {name: 'Evening Tea'});
    const runQuery = server.pool.query.bind(server.pool);
    const queryThenDelete = async query => {
      mock.restoreAll();
      const result = await runQuery(query);
      await browser.submitForm(`/admin/products/${id}/delete`);
      return result;
    };
    mock.method(server.pool, 'query', queryThenDelete);

    await fetchItems(server, '/products');

    assert.deepEqual(await fetchFieldValues(server, '/products', 'name'), []);
  });

  for (const url of ['/admin/advice/new', '/admin/sign-out']) {
    it(`is not cleared by a signed-out POST ${url}`, async () => {
      await cacheEmptyListAndAddEntry();

      await server.client.post(url);

      assert.deepEqual(await fetchItems(server, LIST_URL), []);
    });
  }

  it('is not cleared by a rejected save', async () => {
    await cacheEmptyListAndAddEntry();

    await browser.submitForm('/admin/products/new', {name: ''});

    assert.deepEqual(await fetchItems(server, LIST_URL), []);
  });

  it('is not cleared by a preview', async () => {
    await cacheEmptyListAndAddEntry();

    await browser.submitForm('/admin/advice/preview');

    assert.deepEqual(await fetchItems(server, LIST_URL), []);
  });

  it('sends no stored gzip body to a client that does not accept gzip', async () => {
    await createAdvice(server, {answer: 'linden '.repeat(200)});
    await server.client.get(LIST_URL).set('Accept-Encoding', 'gzip');

    const response = await server.client
      .get(LIST_URL)
      .set('Accept-Encoding', 'identity');

    assert.equal(response.get('Content-Encoding'), undefined);
  });

  it('stores the body of a response that was sent as 304', async () => {
    await createAdvice(server, {question: 'Why?'});
    await server.client.get(LIST_URL).set('If-None-Match', '*').expect(304);

    assert.deepEqual(await fetchFieldValues(server, LIST_URL, 'question'), [
      'Why?',
    ]);
  });
});
