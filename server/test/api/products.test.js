import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createProduct} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('products', () => {
  const server = setUpTestServer();

  it('are sorted by name, whatever its case and accents', async () => {
    await createProduct(server, {name: 'Room Mist'});
    await createProduct(server, {name: 'day cream'});
    await createProduct(server, {name: 'Äpfel'});

    assert.deepEqual(await fetchFieldValues(server, '/products', 'name'), [
      'Äpfel',
      'day cream',
      'Room Mist',
    ]);
  });
});
