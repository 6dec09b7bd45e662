import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createTestimonial, unpublishItem} from '../support/factories.js';
import {editItem, getItemUrl} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a translator for German', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server, {
    role: 'translator',
    languages: ['de'],
  });
  let item;

  beforeEach(async () => {
    item = await createTestimonial(server, {
      text: 'Lovely',
      authorName: 'Clara Novak',
    });
  });

  const fetchValues = (lang, field = 'text') =>
    fetchFieldValues(server, `/testimonials?lang=${lang}`, field);

  it('starts on the German tab', async () => {
    const page = await browser.openPage(getItemUrl(item));

    assert.equal(getText(page, '[aria-selected="true"]'), 'German');
  });

  it('saves German', async () => {
    await editItem(browser, item, {'de.text': 'Schön'});

    assert.deepEqual(await fetchValues('de'), ['Schön']);
  });

  it('is told that another language is not theirs', async () => {
    const page = await editItem(browser, item, {'en.text': 'Changed'});

    assert.match(getText(page, 'main'), /English is not one of your languages/);
    assert.deepEqual(await fetchValues('en'), ['Lovely']);
  });

  it('cannot change a shared field', async () => {
    await editItem(browser, item, {'de.text': 'Schön', originalLang: 'de'});

    assert.deepEqual(await fetchValues('de', 'originalLang'), ['en']);
  });

  for (const intent of ['publish', 'publishNow']) {
    it(`is denied the intent ${intent}`, async () => {
      await unpublishItem(server, item);

      const response = await editItem(browser, item, {
        intent,
        isConfirmed: 'true',
      });

      assert.equal(response.status, 403);
    });
  }

  for (const suffix of ['', '/history', '/history?unit=shared']) {
    it(`does not see the consent record at /:id${suffix}`, async () => {
      const page = await browser.openPage(getItemUrl(item) + suffix);

      assert.equal(page.status, 200);
      assert.doesNotMatch(page.text, /novak/i);
    });
  }

  it('cannot search for an author', async () => {
    const page = await browser.openPage('/admin/testimonials?q=novak');

    assert.equal(getText(page, 'main h2'), 'Nothing matches');
  });

  it('finds what lacks German under "Needs translation"', async () => {
    await createTestimonial(server, {
      versions: [{lang: 'en', text: 'Translated'}, {lang: 'de'}],
    });

    const page = await browser.openPage(
      '/admin/testimonials?state=untranslated',
    );

    assert.deepEqual(listTexts(page, '.summary-title'), ['Lovely']);
  });
});
