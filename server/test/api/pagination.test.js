import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  createAdvice,
  createNewsletter,
  createTestimonial,
} from '../support/factories.js';
import {assertProblem, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const FACTORIES_BY_PATH = {
  '/newsletters': createNewsletter,
  '/testimonials': createTestimonial,
  '/advice': createAdvice,
};

describe('pagination', () => {
  const server = setUpTestServer();
  const createItems = (createItem, count) =>
    Promise.all(Array.from({length: count}, () => createItem(server)));

  for (const [path, createItem] of Object.entries(FACTORIES_BY_PATH)) {
    it(`returns each item of ${path} once when publication times are equal`, async () => {
      await createItems(createItem, 3);

      const {body: firstPage} = await server.client.get(
        `${path}?lang=en&limit=2`,
      );
      const secondPageItems = await fetchItems(
        server,
        `${path}?lang=en&limit=2&cursor=${firstPage.nextCursor}`,
      );

      assert.deepEqual(
        [...firstPage.items, ...secondPageItems],
        await fetchItems(server, `${path}?lang=en`),
      );
    });
  }

  it('returns 20 items by default', async () => {
    await createItems(createAdvice, 21);

    assert.equal((await fetchItems(server, '/advice?lang=en')).length, 20);
  });

  it('has a null nextCursor on a full last page', async () => {
    await createItems(createAdvice, 2);

    const response = await server.client.get('/advice?lang=en&limit=2');

    assert.equal(response.body.nextCursor, null);
  });

  it('rejects a limit above 50', async () => {
    const response = await server.client.get('/advice?lang=en&limit=51');

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /limit.*50/,
    });
  });

  it('rejects a malformed cursor', async () => {
    const response = await server.client.get('/advice?lang=en&cursor=abc');

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /cursor/,
    });
  });

  it('lists no scheduled item for a cursor in the future', async () => {
    await createAdvice(server, {publishedAt: new Date('2028-01-01')});
    const cursor = `${Date.parse('2030-01-01')}_00000000-0000-0000-0000-000000000000`;

    assert.deepEqual(
      await fetchItems(server, `/advice?lang=en&cursor=${cursor}`),
      [],
    );
  });
});
