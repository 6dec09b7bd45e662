import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createProduct} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('products', () => {
  const server = setUpTestServer();

  it('lists by name', async () => {
    await createProduct(server, {name: 'Room Mist'});
    await createProduct(server, {name: 'Day Cream'});

    assert.deepEqual(await fetchFieldValues(server, '/products', 'name'), [
      'Day Cream',
      'Room Mist',
    ]);
  });
});
