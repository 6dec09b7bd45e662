import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {
  createBrowser,
  getFieldValue,
  getText,
  listTexts,
} from '../support/backOffice.js';
import {submitPage} from '../support/forms.js';
import {setUpUpgradedServer} from '../support/testServer.js';
import {CONTENT_ITEMS, DIRECTORY} from './fixture.js';

describe('content after an upgrade from version 1.0.0', () => {
  const server = setUpUpgradedServer(DIRECTORY);
  let browser;

  beforeEach(async () => {
    browser = createBrowser(server.app);
    await browser.signIn();
  });

  for (const slug of ['newsletters', 'testimonials', 'events', 'advice']) {
    it(`has every version of its published ${slug} ready`, async () => {
      const {$} = await browser.openPage(`/admin/${slug}?state=published`);

      const states = $('.coverage [data-state]:not([data-state="missing"])')
        .toArray()
        .map(bar => bar.attribs['data-state']);
      assert.deepEqual(new Set(states), new Set(['ready']));
    });
  }

  it('marks live testimonials as lacking consent', async () => {
    const page = await browser.openPage('/admin/testimonials?state=published');

    assert.match(getText(page, 'tbody tr:first-child'), /No consent on file/);
  });

  it('is unchanged by opening and saving it', async () => {
    for (const {listUrl, id, title} of CONTENT_ITEMS) {
      const url = `${listUrl}/${id}`;
      const response = await submitPage(browser, await browser.openPage(url));

      const page = await browser.openPage(`${url}/history`);
      assert.equal(response.status, 303, title);
      assert.deepEqual(
        listTexts(page, '.revision-list strong'),
        ['Earliest version on record'],
        title,
      );
    }
  });

  it('can be restored after its first edit', async () => {
    const {id, title} = CONTENT_ITEMS.find(
      item => item.title === 'Glass bottles',
    );
    const url = `/admin/newsletters/${id}`;
    await submitPage(browser, await browser.openPage(url), {
      'en.title': 'Oops',
    });
    const {$} = await browser.openPage(`${url}/history`);
    const earliestQuery = $('.revision-list a').last().attr('href');

    await submitPage(
      browser,
      await browser.openPage(`${url}/history${earliestQuery}`),
    );

    assert.equal(getFieldValue(await browser.openPage(url), 'en.title'), title);
  });
});
