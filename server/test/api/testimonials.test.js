import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  buildImage,
  createMedia,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {
  assertProblem,
  fetchFieldValues,
  fetchItems,
} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('testimonials', () => {
  const server = setUpTestServer();
  const fetchTexts = (filter = '') =>
    fetchFieldValues(server, `/testimonials?lang=en${filter}`, 'text');

  it('gives a translation with its original text and language', async () => {
    await createTestimonial(server, {
      originalLang: 'de',
      versions: [
        {lang: 'de', text: 'Wunderbar'},
        {lang: 'en', text: 'Wonderful'},
      ],
    });

    const [{text, originalText, originalLang}] = await fetchItems(
      server,
      '/testimonials?lang=en',
    );

    assert.equal(text, 'Wonderful');
    assert.equal(originalText, 'Wunderbar');
    assert.equal(originalLang, 'de');
  });

  it('lists no draft', async () => {
    await createTestimonial(server, {publishedAt: null});

    assert.deepEqual(await fetchTexts(), []);
  });

  it('combines productIds with OR', async () => {
    const tea = await createProduct(server, {name: 'Tea'});
    const balm = await createProduct(server, {name: 'Balm'});
    await createTestimonial(server, {text: 'Tea', productIds: [tea.id]});
    await createTestimonial(server, {
      text: 'Both',
      productIds: [tea.id, balm.id],
    });
    await createTestimonial(server, {text: 'Neither'});

    const texts = await fetchTexts(`&productIds=${tea.id},${balm.id}`);

    assert.deepEqual(texts.sort(), ['Both', 'Tea']);
  });

  it('applies the search and the product filter together', async () => {
    const tea = await createProduct(server);
    await createTestimonial(server, {
      text: 'Morning tea',
      productIds: [tea.id],
    });
    await createTestimonial(server, {
      text: 'Evening tea',
      productIds: [tea.id],
    });
    await createTestimonial(server, {text: 'Morning walk'});

    assert.deepEqual(await fetchTexts(`&productIds=${tea.id}&q=morning`), [
      'Morning tea',
    ]);
  });

  it('gives the thumbnail of the first photo', async () => {
    const firstPhoto = await createMedia(server, {
      content: await buildImage({width: 900}).jpeg().toBuffer(),
    });
    const secondPhoto = await createMedia(server);
    await createTestimonial(server, {
      photoPaths: [firstPhoto.path, secondPhoto.path],
    });

    const [testimonial] = await fetchItems(server, '/testimonials?lang=en');

    assert.equal(testimonial.thumbnailUrl, firstPhoto.thumbnailPath);
  });

  it('rejects a malformed product ID', async () => {
    const response = await server.client.get(
      '/testimonials?lang=en&productIds=tea',
    );

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /productIds/,
    });
  });
});
