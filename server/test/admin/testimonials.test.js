import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import {
  getFieldError,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {
  CONSENT,
  createMedia,
  createProduct,
  createTestimonial,
} from '../support/factories.js';
import {readSample} from '../support/mediaSamples.js';
import {fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the testimonial form', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitTestimonial = fields =>
    browser.submitContent('/admin/testimonials/new', {
      originalLang: 'en',
      'en.text': 'Lovely',
      ...CONSENT,
      ...fields,
    });
  const fetchTestimonial = async () =>
    (await fetchItems(server, '/testimonials?lang=en'))[0];

  it('publishes a translation with its original', async () => {
    await submitTestimonial({originalLang: 'cs', 'cs.text': 'Krásné'});

    assert.equal((await fetchTestimonial()).originalText, 'Krásné');
  });

  it('saves each product once, in the submitted order', async () => {
    const tea = await createProduct(server, {name: 'Tea'});
    const balm = await createProduct(server, {name: 'Balm'});

    await submitTestimonial({productIds: [tea.id, balm.id, tea.id]});

    assert.deepEqual((await fetchTestimonial()).productIds, [tea.id, balm.id]);
  });

  it('offers an archived product only where it is selected', async () => {
    const tea = await createProduct(server, {name: 'Tea', isArchived: true});
    await createProduct(server, {name: 'Balm', isArchived: true});
    const {id} = await createTestimonial(server, {productIds: [tea.id]});

    const page = await browser.openPage(`/admin/testimonials/${id}`);

    assert.deepEqual(listTexts(page, '.product-chip'), ['Tea']);
  });

  it('saves the photos', async () => {
    const photo = await createMedia(server);

    await submitTestimonial({photoPaths: photo.path});

    assert.deepEqual((await fetchTestimonial()).photoUrls, [photo.path]);
  });

  it('rejects an original language that has no text', async () => {
    const page = await submitTestimonial({originalLang: 'cs'});

    assert.match(getFieldError(page, 'cs.text'), /original text/);
  });

  it('rejects a product that was deleted meanwhile', async () => {
    const page = await submitTestimonial({productIds: randomUUID()});

    assert.match(getFieldError(page, 'productIds'), /has been deleted/);
  });

  it('rejects a video as a photo', async () => {
    const video = await createMedia(server, {
      content: readSample('fragmented.mp4'),
    });

    const page = await submitTestimonial({photoPaths: video.path});

    assert.match(getFieldError(page, 'photoPaths'), /Choose another/);
  });
});
