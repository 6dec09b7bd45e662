import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {listTexts, setUpSignedInBrowser} from '../support/backOffice.js';
import {
  createMedia,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('archiving a product', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitProduct = async ({id, revision}, fields) =>
    browser.submitForm(`/admin/products/${id}`, {
      revision,
      name: 'Hand Balm',
      shopPath: '/p/hand-balm',
      imagePath: (await createMedia(server)).path,
      ...fields,
    });

  it('marks it in the API', async () => {
    await submitProduct(await createProduct(server), {isArchived: 'on'});

    assert.deepEqual(
      await fetchFieldValues(server, '/products', 'isArchived'),
      [true],
    );
  });

  it('can be undone', async () => {
    await submitProduct(await createProduct(server, {isArchived: true}));

    assert.deepEqual(
      await fetchFieldValues(server, '/products', 'isArchived'),
      [false],
    );
  });

  it('leaves it on its testimonials', async () => {
    const product = await createProduct(server);
    await createTestimonial(server, {productIds: [product.id]});

    await submitProduct(product, {isArchived: 'on'});

    assert.deepEqual(
      await fetchFieldValues(server, '/testimonials?lang=en', 'productIds'),
      [[product.id]],
    );
  });

  it('moves it to the Archived filter', async () => {
    await createProduct(server, {name: 'Room Mist', isArchived: true});
    await createProduct(server, {name: 'Tea'});

    const page = await browser.openPage('/admin/products?state=archived');

    assert.deepEqual(listTexts(page, '.summary-title'), ['Room Mist']);
  });
});
