import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import mapValues from 'lodash-es/mapValues.js';
import {
  getFieldError,
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {CONSENT, createTestimonial} from '../support/factories.js';
import {editItem} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const NO_CONSENT = mapValues(CONSENT, () => '');

describe('a testimonial’s consent record', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitTestimonial = fields =>
    browser.submitContent('/admin/testimonials/new', {
      'en.text': 'Lovely',
      ...fields,
    });

  for (const [name, value, expectedError] of [
    ['authorName', '', /author’s name/],
    ['authorContact', '', /how to reach/],
    ['consentDate', '', /Enter the date/],
    ['consentDate', '2027-02-30', /Enter a date/],
    ['consentDate', '2027-06-10', /future/],
    ['consentMethod', '', /how the consent was given/],
  ]) {
    it(`blocks publishing with "${value}" as ${name}`, async () => {
      const page = await submitTestimonial({...CONSENT, [name]: value});

      assert.match(getFieldError(page, name), expectedError);
    });
  }

  it('is not required for a draft', async () => {
    const response = await submitTestimonial({intent: 'saveDraft'});

    assert.equal(response.status, 303);
  });

  it('cannot be cleared while the testimonial is live', async () => {
    const page = await editItem(
      browser,
      await createTestimonial(server),
      NO_CONSENT,
    );

    assert.match(getFieldError(page, 'authorName'), /author’s name/);
  });

  it('is not required to correct a testimonial that is live without one', async () => {
    const item = await createTestimonial(server, NO_CONSENT);

    await editItem(browser, item, {'en.text': 'Corrected'});

    assert.deepEqual(
      await fetchFieldValues(server, '/testimonials?lang=en', 'text'),
      ['Corrected'],
    );
  });

  it('is marked in the list where it is lacking', async () => {
    await createTestimonial(server, {text: 'With consent'});
    await createTestimonial(server, {text: 'Without consent', ...NO_CONSENT});

    const page = await browser.openPage('/admin/testimonials');

    assert.equal(
      getText(page, 'tr:has(.item-problem) .summary-title'),
      'Without consent',
    );
  });

  it('is searched by the back office', async () => {
    await createTestimonial(server, {text: 'Hers', authorName: 'Klára Malá'});
    await createTestimonial(server, {text: 'His', authorName: 'Jan Sýkora'});

    const page = await browser.openPage('/admin/testimonials?q=mala');

    assert.deepEqual(listTexts(page, '.summary-title'), ['Hers']);
  });

  it('is not searched by the API', async () => {
    await createTestimonial(server, {authorName: 'Klára Malá'});

    assert.deepEqual(
      await fetchFieldValues(server, '/testimonials?lang=en&q=mala', 'text'),
      [],
    );
  });

  it('is not returned by the API', async () => {
    await createTestimonial(server, CONSENT);

    const response = await server.client
      .get('/testimonials?lang=en')
      .expect(200);

    assert.doesNotMatch(response.text, /novak|Signed form|2027-06-02/i);
  });
});
