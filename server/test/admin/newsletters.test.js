import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LANGUAGE_CODES} from '../../src/apiSpec.js';
import {
  getFieldError,
  getFieldValue,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createMedia, createNewsletter} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the newsletter form', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitNewsletter = (fields, id = 'new') =>
    browser.submitContent(`/admin/newsletters/${id}`, {
      'en.title': 'Harvest',
      'en.bodyMarkdown': 'Text',
      ...fields,
    });
  const fetchTitles = lang =>
    fetchFieldValues(server, `/newsletters?lang=${lang}`, 'title');

  it('publishes a translation with the original', async () => {
    await submitNewsletter({'de.title': 'Ernte', 'de.bodyMarkdown': 'Text'});

    assert.deepEqual(await fetchTitles('de'), ['Ernte']);
  });

  it('saves the cover', async () => {
    const cover = await createMedia(server);

    await submitNewsletter({coverPath: cover.path});

    assert.deepEqual(
      await fetchFieldValues(server, '/newsletters?lang=en', 'coverUrl'),
      [cover.path],
    );
  });

  it('withdraws a language whose text was cleared', async () => {
    const {id, revision} = await createNewsletter(server, {
      versions: [{lang: 'en'}, {lang: 'de'}],
    });

    await submitNewsletter({revision, 'de.title': ''}, id);

    assert.deepEqual(await fetchTitles('de'), []);
  });

  it('accepts 200 KB of Cyrillic text in each of the 25 languages', async () => {
    const fields = LANGUAGE_CODES.flatMap(lang => [
      [`${lang}.title`, 'Мёд'],
      [`${lang}.bodyMarkdown`, 'липовый мёд '.repeat(9309)],
    ]);

    const response = await submitNewsletter(Object.fromEntries(fields));

    assert.equal(response.status, 303);
  });

  for (const [name, value] of [
    ['en.bodyMarkdown', 'One\n\n</textarea> & two'],
    ['de.excerpt', 'Das "Tal"'],
    ['publishAt', '2027-07-01T09:00'],
    ['timeZone', 'Europe/Lisbon'],
  ]) {
    it(`returns a rejected form with ${name} as typed`, async () => {
      const page = await submitNewsletter({'en.title': '', [name]: value});

      assert.equal(getFieldValue(page, name), value);
    });
  }

  it('opens the tab of the language that has an error', async () => {
    const page = await submitNewsletter({
      activeLang: 'en',
      'sv.topic': 'a'.repeat(41),
    });

    assert.equal(getText(page, '[aria-selected="true"]'), 'Swedish');
  });

  it('accepts a draft that has only a title', async () => {
    const response = await submitNewsletter({
      intent: 'save',
      'en.bodyMarkdown': '',
    });

    assert.equal(response.status, 303);
  });

  it('rejects a draft without any text', async () => {
    const page = await browser.submitContent('/admin/newsletters/new', {
      intent: 'save',
      originalLang: 'de',
    });

    assert.equal(getFieldError(page, 'de.title'), 'Enter a title.');
  });

  for (const [description, name, value, expectedError] of [
    ['a long title', 'en.title', 'a'.repeat(201), /at most 200 characters/],
    ['an empty body', 'en.bodyMarkdown', '', /before publishing/],
    [
      'a body over 200 KB',
      'en.bodyMarkdown',
      'é'.repeat(102_401),
      /limit of 200 KB/,
    ],
    [
      'a javascript: link',
      'en.bodyMarkdown',
      '[a](javascript:alert(1))',
      /https:\/\/ or http:\/\//,
    ],
    [
      'a link without a scheme',
      'en.bodyMarkdown',
      '[a](www.example.com)',
      /“www.example.com”/,
    ],
    [
      'an image on another host',
      'en.bodyMarkdown',
      '![](https://example.com/a.jpg)',
      /media library/,
    ],
    [
      'an unknown media path',
      'en.bodyMarkdown',
      '![](/media/a.jpg)',
      /media library/,
    ],
    [
      'an unknown cover',
      'coverPath',
      '/media/a.jpg',
      /no longer in the media library/,
    ],
  ]) {
    it(`rejects ${description} beside its field`, async () => {
      const page = await submitNewsletter({[name]: value});

      assert.match(getFieldError(page, name), expectedError);
    });
  }

  it('previews the Markdown as the reader renders it', async () => {
    const preview = await submitNewsletter(
      {'en.bodyMarkdown': '## Picked by hand'},
      'preview',
    );

    assert.equal(getText(preview, '.reader-article h2'), 'Picked by hand');
  });
});
