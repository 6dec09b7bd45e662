import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {
  createAdvice,
  createEvent,
  createNewsletter,
  createTestimonial,
} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a content list', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const listTitles = async url =>
    listTexts(await browser.openPage(url), '.summary-title');
  const createOnePerState = async () => {
    await createNewsletter(server, {title: 'Published'});
    await createNewsletter(server, {title: 'Draft', publishedAt: null});
    await createNewsletter(server, {
      title: 'Scheduled',
      publishedAt: new Date('2027-07-01T07:00:00Z'),
    });
  };

  it('shows drafts, then scheduled, then published items', async () => {
    await createOnePerState();

    const page = await browser.openPage('/admin/newsletters');

    assert.deepEqual(listTexts(page, '.badge'), [
      'Draft',
      'Scheduled',
      'Published',
    ]);
  });

  it('filters by state', async () => {
    await createOnePerState();

    assert.deepEqual(await listTitles('/admin/newsletters?state=scheduled'), [
      'Scheduled',
    ]);
  });

  it('counts the matches of a search by state', async () => {
    await createOnePerState();

    const page = await browser.openPage(
      '/admin/newsletters?q=hed&state=published',
    );

    assert.deepEqual(listTexts(page, '.chips a'), [
      'All 2',
      'Published 1',
      'Scheduled 1',
      'Drafts 0',
      'Needs translation 2',
    ]);
  });

  it('shows times in the editor’s zone', async () => {
    await createNewsletter(server, {
      publishedAt: new Date('2027-06-01T07:00:00Z'),
      timeZone: 'Asia/Tokyo',
    });

    const page = await browser.openPage('/admin/newsletters');

    assert.match(
      getText(page, 'main'),
      /1 June, 09:00.*Times are in Europe\/Prague/,
    );
  });

  for (const [query, expectedTitle] of [
    ['language=cs', 'Story'],
    ['language=cs&state=untranslated', 'Ernte'],
    ['q=PRIBEH', 'Story'],
  ]) {
    it(`finds "${expectedTitle}" with ${query}`, async () => {
      await createNewsletter(server, {lang: 'de', title: 'Ernte'});
      await createNewsletter(server, {
        versions: [
          {lang: 'cs', title: 'Příběh'},
          {lang: 'en', title: 'Story'},
        ],
      });

      assert.deepEqual(await listTitles(`/admin/newsletters?${query}`), [
        expectedTitle,
      ]);
    });
  }

  for (const [slug, createItem, field] of [
    ['testimonials', createTestimonial, 'text'],
    ['events', createEvent, 'title'],
    ['advice', createAdvice, 'question'],
  ]) {
    it(`searches ${slug}`, async () => {
      await createItem(server, {[field]: 'Linden tea'});
      await createItem(server, {[field]: 'Honey'});

      assert.deepEqual(await listTitles(`/admin/${slug}?q=tea+linden`), [
        'Linden tea',
      ]);
    });
  }

  it('keeps the search on its next page', async () => {
    await createNewsletter(server, {title: 'Honey'});
    for (let day = 1; day <= 21; day++) {
      await createNewsletter(server, {
        title: `Tea ${day}`,
        publishedAt: new Date(Date.UTC(2027, 4, day)),
      });
    }
    const {$} = await browser.openPage('/admin/newsletters?q=tea');

    assert.deepEqual(await listTitles($('[rel="next"]').attr('href')), [
      'Tea 1',
    ]);
  });

  it('shows the last page for a page past the end', async () => {
    await createNewsletter(server, {title: 'Harvest'});

    assert.deepEqual(await listTitles('/admin/newsletters?page=9'), [
      'Harvest',
    ]);
  });

  it('names the limit of a search that is too long', async () => {
    const page = await browser.openPage(
      `/admin/newsletters?q=${'a'.repeat(101)}`,
    );

    assert.match(getText(page, 'main'), /at most 100 characters/);
  });
});
