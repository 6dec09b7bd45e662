import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getFieldError,
  getFieldValue,
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {
  createMedia,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a product', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitProduct = async (fields, id = 'new') =>
    browser.submitForm(`/admin/products/${id}`, {
      name: 'Hand Balm',
      shopPath: '/p/hand-balm',
      imagePath: (await createMedia(server)).path,
      ...fields,
    });
  const fetchNames = () => fetchFieldValues(server, '/products', 'name');

  it('is in the API once it is saved', async () => {
    await submitProduct({name: 'Room Mist'});

    assert.deepEqual(await fetchNames(), ['Room Mist']);
  });

  it('can be renamed', async () => {
    const {id, revision} = await createProduct(server, {name: 'Tea'});

    await submitProduct({revision, name: 'Evening Tea'}, id);

    assert.deepEqual(await fetchNames(), ['Evening Tea']);
  });

  it('is not saved over a concurrent editor’s newer version', async () => {
    const {id, revision} = await createProduct(server);
    await submitProduct({revision, name: 'Theirs'}, id);

    await submitProduct({revision, name: 'Mine'}, id);

    assert.deepEqual(await fetchNames(), ['Theirs']);
  });

  it('keeps the typed name in the form after a conflict', async () => {
    const {id, revision} = await createProduct(server);
    await submitProduct({revision, name: 'Theirs'}, id);

    const page = await submitProduct({revision, name: 'Mine'}, id);

    assert.equal(getFieldValue(page, 'name'), 'Mine');
  });

  describe('whose name has a claim term', () => {
    const name = 'Diabetes Tea';
    const submitReviewedProduct = async () => {
      const {$} = await submitProduct({name});
      const claimReview = $('[name="claimReview"]').attr('value');
      await submitProduct({name, claimReview});
    };

    it('is not saved without a review', async () => {
      await submitProduct({name});

      assert.deepEqual(await fetchNames(), []);
    });

    it('shows a term that several languages share as English', async () => {
      const {$} = await submitProduct({name});

      assert.equal($('.claim-list li strong').text(), 'English');
    });

    it('is saved with a review', async () => {
      await submitReviewedProduct();

      assert.deepEqual(await fetchNames(), [name]);
    });

    it('has its review recorded in Activity', async () => {
      await submitReviewedProduct();

      const page = await browser.openPage('/admin/activity');

      assert.match(getText(page, 'main'), /Claim wording reviewed/);
    });

    it('needs no review while the name is unchanged', async () => {
      const {id, revision} = await createProduct(server, {name});

      await submitProduct({revision, name, shopPath: '/p/tea'}, id);

      assert.deepEqual(
        await fetchFieldValues(server, '/products', 'shopPath'),
        ['/p/tea'],
      );
    });
  });

  for (const shopPath of [
    'p/tea',
    'https://shop.example/p/tea',
    '//other.example',
    '/p/evening tea',
  ]) {
    it(`cannot have the shop path "${shopPath}"`, async () => {
      const page = await submitProduct({shopPath});

      assert.match(getFieldError(page, 'shopPath'), /after the shop’s address/);
    });
  }

  it('needs an image', async () => {
    const page = await submitProduct({imagePath: ''});

    assert.equal(getFieldError(page, 'imagePath'), 'Choose an image.');
  });

  it('is found by its name', async () => {
    await createProduct(server, {name: 'Crème de jour'});
    await createProduct(server, {name: 'Tea'});

    const page = await browser.openPage('/admin/products?q=creme');

    assert.deepEqual(listTexts(page, '.summary-title'), ['Crème de jour']);
  });

  it('can be deleted while unused', async () => {
    const {id} = await createProduct(server);

    await browser.submitForm(`/admin/products/${id}/delete`);

    assert.deepEqual(await fetchNames(), []);
  });

  it('names the testimonial that keeps it from being deleted', async () => {
    const {id} = await createProduct(server, {name: 'Tea'});
    await createTestimonial(server, {text: 'I sleep well', productIds: [id]});

    const page = await browser.submitForm(`/admin/products/${id}/delete`);

    assert.equal(getText(page, '.usage-list'), 'I sleep well Testimonial');
    assert.deepEqual(await fetchNames(), ['Tea']);
  });
});
