import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  createAdvice,
  createNewsletter,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const LISTS = [
  {path: '/newsletters', createItem: createNewsletter, field: 'title'},
  {path: '/testimonials', createItem: createTestimonial, field: 'text'},
  {path: '/advice', createItem: createAdvice, field: 'question'},
];

describe('languages of content', () => {
  const server = setUpTestServer();

  for (const {path, createItem, field} of LISTS) {
    const fetchTexts = query =>
      fetchFieldValues(server, `${path}?${query}`, field);
    const createTranslatedItem = ({isReady}) =>
      createItem(server, {
        versions: [
          {lang: 'en', [field]: 'Honey'},
          {lang: 'fi', [field]: 'Hunaja', isReady},
        ],
      });

    it(`${path} omits a version that is in progress`, async () => {
      await createTranslatedItem({isReady: false});

      assert.deepEqual(await fetchTexts('lang=fi'), []);
    });

    it(`${path} with missingLang omits the translated items`, async () => {
      await createTranslatedItem({isReady: true});
      await createItem(server, {[field]: 'Tea'});

      assert.deepEqual(await fetchTexts('lang=en&missingLang=fi'), ['Tea']);
    });

    it(`${path} with missingLang keeps an item whose translation is in progress`, async () => {
      await createTranslatedItem({isReady: false});

      assert.deepEqual(await fetchTexts('lang=en&missingLang=fi'), ['Honey']);
    });

    it(`${path} combines missingLang with a search`, async () => {
      await createTranslatedItem({isReady: true});
      await createItem(server, {[field]: 'Linden honey'});
      await createItem(server, {[field]: 'Tea'});

      assert.deepEqual(await fetchTexts('lang=en&missingLang=fi&q=honey'), [
        'Linden honey',
      ]);
    });
  }

  it('/testimonials combines missingLang, a search and products', async () => {
    const {id} = await createProduct(server);
    await createTestimonial(server, {text: 'Calm tea', productIds: [id]});
    await createTestimonial(server, {text: 'Sweet tea', productIds: [id]});
    await createTestimonial(server, {text: 'Calm walk'});

    const url = `/testimonials?lang=en&missingLang=fi&q=calm&productIds=${id}`;

    assert.deepEqual(await fetchFieldValues(server, url, 'text'), ['Calm tea']);
  });
});
