import assert from 'node:assert/strict';
import {afterEach, beforeEach, describe, it} from 'node:test';
import {createApp} from '../../src/createApp.js';
import {createPool} from '../../src/db/createPool.js';
import {createApiClient} from '../support/apiClient.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {createNewsletter} from '../support/factories.js';
import {interruptAtTable} from '../support/locks.js';
import {assertProblem, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const UNCACHED_URL = '/newsletters?lang=en&q=harvest';
const APP_TIMEOUT_MS = 15_000;

describe('a database outage', {timeout: 120_000}, () => {
  const server = setUpTestServer();
  let proxy;
  let pool;
  let client;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.config.databaseUrl);
    pool = createPool({databaseUrl: proxy.url, logger: server.logger});
    client = createApiClient(createApp({...server, pool}));
    await client.get('/health').expect(200);
  });

  afterEach(async () => {
    proxy.stop();
    await pool.end();
  });

  const dropConnectionsAt = (table, startOperation) =>
    interruptAtTable(server.config.databaseUrl, {
      table,
      startOperation,
      interruptOperation: proxy.dropConnections,
    });

  it('responds only with 200 and 503 when connections drop under load', async () => {
    const responses = await dropConnectionsAt('content_versions', () =>
      Promise.all(Array.from({length: 50}, () => client.get(UNCACHED_URL))),
    );

    assert.deepEqual(
      new Set(responses.map(response => response.status)),
      new Set([200, 503]),
    );
  });

  it('stores nothing of a transaction whose connection drops', async () => {
    await dropConnectionsAt('notifications', () =>
      assert.rejects(createNewsletter({...server, pool})),
    );

    assert.deepEqual(await fetchItems(server, '/newsletters?lang=en'), []);
  });

  it('responds with 503 from /health when the database rejects connections', async () => {
    proxy.stop();

    assertProblem(await client.get('/health'), {
      status: 503,
      code: 'database_unavailable',
    });
  });

  it("responds with 503 before the app's timeout when the database is unresponsive", async () => {
    proxy.isUnresponsive = true;

    // One request uses the open connection; the other has to open a new one.
    const responses = await Promise.all(
      [1, 2].map(() => client.get(UNCACHED_URL).timeout(APP_TIMEOUT_MS)),
    );

    assert.deepEqual(
      responses.map(response => response.status),
      [503, 503],
    );
  });

  it('recovers when the database responds again', async () => {
    proxy.isUnresponsive = true;
    await client.get('/health').expect(503);

    proxy.isUnresponsive = false;

    assert.equal((await client.get('/health')).status, 200);
  });
});
