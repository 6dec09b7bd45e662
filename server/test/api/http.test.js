import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createAdvice} from '../support/factories.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('HTTP behavior', () => {
  const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: '2'});

  it('reports health', async () => {
    const response = await server.client.get('/health').expect(200);

    assert.deepEqual(response.body, {status: 'ok'});
  });

  it('responds with not_found for an unknown path', async () => {
    assertProblem(await server.client.get('/unknown'), {
      status: 404,
      code: 'not_found',
    });
  });

  it('responds with method_not_allowed for an undefined method', async () => {
    assertProblem(await server.client.post('/products'), {
      status: 405,
      code: 'method_not_allowed',
    });
  });

  it('rejects a JSON body over 16 KB', async () => {
    const response = await server.client
      .put('/devices/device-0001/prefs')
      .send({timeZone: 'a'.repeat(16 * 1024)});

    assertProblem(response, {
      status: 413,
      code: 'payload_too_large',
      detail: /16 KB/,
    });
  });

  it('rejects malformed JSON', async () => {
    const response = await server.client
      .put('/devices/device-0001/prefs')
      .type('json')
      .send('{');

    assertProblem(response, {status: 400, code: 'invalid_request'});
  });

  it('rejects requests over the rate limit', async () => {
    await server.client.get('/products');
    await server.client.get('/products');

    assertProblem(await server.client.get('/products'), {
      status: 429,
      code: 'rate_limited',
    });
  });

  it('sends a content security policy', async () => {
    const response = await server.client.get('/products');

    assert.match(response.get('Content-Security-Policy'), /default-src 'self'/);
  });

  it('requires revalidation of content', async () => {
    const response = await server.client.get('/products');

    assert.equal(response.get('Cache-Control'), 'no-cache');
  });

  it('responds with 304 for a current ETag', async () => {
    const firstResponse = await server.client.get('/products');

    const response = await server.client
      .get('/products')
      .set('If-None-Match', firstResponse.get('ETag'));

    assert.equal(response.status, 304);
  });

  for (const [acceptEncoding, expected] of [
    ['gzip, br', 'gzip'],
    ['identity', undefined],
  ]) {
    it(`has Content-Encoding ${expected} for Accept-Encoding "${acceptEncoding}"`, async () => {
      await createAdvice(server, {answer: 'linden '.repeat(200)});

      const response = await server.client
        .get('/advice?lang=en')
        .set('Accept-Encoding', acceptEncoding);

      assert.equal(response.get('Content-Encoding'), expected);
    });
  }

  it('logs the route pattern and the status', async () => {
    await server.client.get('/devices/device-0001/notifications');

    const [{route, status}] = server.logEntries;
    assert.equal(route, '/devices/{deviceId}/notifications');
    assert.equal(status, 404);
  });

  for (const url of [
    '/newsletters?lang=en&q=private01',
    '/devices/private01/notifications',
    '/devices/private01/unknown',
    '/profiles/private01',
  ]) {
    it(`keeps the parameter of ${url} out of the log`, async () => {
      await server.client.get(url);

      assert.equal(server.logEntries.length, 1);
      assert.doesNotMatch(JSON.stringify(server.logEntries), /private01/);
    });
  }
});
