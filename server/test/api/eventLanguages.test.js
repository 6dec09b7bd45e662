import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEvent} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the languages of an event', () => {
  const server = setUpTestServer();
  const fetchTitles = url => fetchFieldValues(server, url, 'title');

  for (const [description, url, expected] of [
    ["the reader's language", '/events?lang=de', 'Treffen'],
    ['English without that language', '/events?lang=fi', 'Gathering'],
    [
      'English while that language is in progress',
      '/events?lang=fr',
      'Gathering',
    ],
    ['the original without lang', '/events', 'Setkání'],
  ]) {
    it(`select ${description}`, async () => {
      await createEvent(server, {
        originalLang: 'cs',
        versions: [
          {lang: 'cs', title: 'Setkání'},
          {lang: 'en', title: 'Gathering'},
          {lang: 'de', title: 'Treffen'},
          {lang: 'fr', title: 'Rencontre', isReady: false},
        ],
      });

      assert.deepEqual(await fetchTitles(url), [expected]);
    });
  }

  it('select the original when English is absent too', async () => {
    await createEvent(server, {
      originalLang: 'cs',
      versions: [{lang: 'de'}, {lang: 'cs'}],
    });

    const [event] = await fetchItems(server, '/events?lang=fi');

    assert.equal(event.lang, 'cs');
  });

  for (const [url, expected] of [
    ['/events?lang=sk', ['Prague']],
    ['/events?lang=pt', []],
    ['/events', ['Prague']],
  ]) {
    it(`apply a Czech and Slovak audience to ${url}`, async () => {
      await createEvent(server, {title: 'Prague', audience: ['cs', 'sk']});

      assert.deepEqual(await fetchTitles(url), expected);
    });
  }

  for (const [description, originalLocation, location, expected] of [
    ['use the translated location', 'Prague', 'Prag', 'Prag'],
    ["fall back to the original's location", 'Prague', '', 'Prague'],
    ['keep an event online that its original has online', '', 'Prag', null],
  ]) {
    it(description, async () => {
      await createEvent(server, {
        versions: [
          {lang: 'en', location: originalLocation},
          {lang: 'de', location},
        ],
      });

      const [event] = await fetchItems(server, '/events?lang=de');

      assert.equal(event.location, expected);
    });
  }

  it("fall back to the original's label for an untranslated link", async () => {
    await createEvent(server, {
      registrationLinks: [
        {label: 'Register', url: 'https://events.example/1'},
        {label: 'Guest ticket', url: 'https://events.example/2'},
      ],
      versions: [
        {lang: 'en'},
        {lang: 'de', linkLabel1: 'Anmelden', linkLabel2: ''},
      ],
    });

    const [event] = await fetchItems(server, '/events?lang=de');

    assert.deepEqual(event.registrationLinks, [
      {label: 'Anmelden', url: 'https://events.example/1'},
      {label: 'Guest ticket', url: 'https://events.example/2'},
    ]);
  });

  it("fall back to the original's description", async () => {
    await createEvent(server, {
      versions: [
        {lang: 'en', description: 'Doors open at five.'},
        {lang: 'de', description: ''},
      ],
    });

    const [event] = await fetchItems(server, '/events?lang=de');

    assert.equal(event.description, 'Doors open at five.');
  });
});
