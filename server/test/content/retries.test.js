import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {fetchNotificationTitles, registerDevice} from '../support/devices.js';
import {
  createAdvice,
  createMedia,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const PUBLICATION = {
  intent: 'publish',
  isConfirmed: 'true',
  notifyReaders: 'on',
  'en.question': 'Why?',
  'en.answer': 'Because.',
};

describe('a form that is submitted again after a lost response', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const fetchAnswers = () =>
    fetchFieldValues(server, '/advice?lang=en', 'answer');
  const submitTwice = async (url, changes, laterChanges) => {
    const page = await browser.openPage(url);
    await submitPage(browser, page, changes);
    server.clock.setTime('2027-06-08T12:05:00Z');
    return submitPage(browser, page, {...changes, ...laterChanges});
  };

  it('creates one item', async () => {
    await submitTwice('/admin/advice/new', PUBLICATION);

    assert.deepEqual(await fetchAnswers(), ['Because.']);
  });

  it('creates one item when both submissions arrive at once', async () => {
    const page = await browser.openPage('/admin/advice/new');

    await Promise.all([
      submitPage(browser, page, PUBLICATION),
      submitPage(browser, page, PUBLICATION),
    ]);

    assert.deepEqual(await fetchAnswers(), ['Because.']);
  });

  it('notifies once', async () => {
    await registerDevice(server);

    await submitTwice('/admin/advice/new', PUBLICATION);

    assert.deepEqual(await fetchNotificationTitles(server), ['Why?']);
  });

  it('stores what was typed between the submissions', async () => {
    await submitTwice('/admin/advice/new', PUBLICATION, {'en.answer': 'Later'});

    assert.deepEqual(await fetchAnswers(), ['Later']);
  });

  it('stores a return to the text that it was opened with', async () => {
    const item = await createAdvice(server, {answer: 'First'});

    await submitTwice(
      getItemUrl(item),
      {'en.answer': 'Second'},
      {'en.answer': 'First'},
    );

    assert.deepEqual(await fetchAnswers(), ['First']);
  });

  it('does not conflict with its own change', async () => {
    const item = await createAdvice(server);

    const response = await submitTwice(getItemUrl(item), {'en.answer': 'Mine'});

    assert.equal(response.status, 303);
  });

  it('creates one product', async () => {
    const {path} = await createMedia(server);

    await submitTwice('/admin/products/new', {
      name: 'Tea',
      shopPath: '/p/tea',
      imagePath: path,
    });

    assert.deepEqual(await fetchFieldValues(server, '/products', 'name'), [
      'Tea',
    ]);
  });

  it('does not conflict with its own change to a product', async () => {
    const {id} = await createProduct(server);

    const response = await submitTwice(`/admin/products/${id}`, {name: 'Tea'});

    assert.equal(response.status, 303);
  });

  for (const [slug, action, createRecord, expectedToast] of [
    ['advice', 'delete', createAdvice, /was already removed/],
    ['products', 'delete', createProduct, /was already removed/],
    ['testimonials', 'erase', createTestimonial, /Already erased/],
  ]) {
    it(`reports /${slug}/:id/${action} as already done`, async () => {
      const {id} = await createRecord(server);

      await submitTwice(`/admin/${slug}/${id}/${action}`);

      const page = await browser.openPage(`/admin/${slug}`);
      assert.match(getText(page, '.toast'), expectedToast);
    });
  }
});
