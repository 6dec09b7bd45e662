import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {createMedia, createNewsletter} from '../support/factories.js';
import {getItemUrl, submitPage} from '../support/forms.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('a form that was opened before a role change', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  let coverPath;
  let itemUrl;

  beforeEach(async () => {
    coverPath = (await createMedia(server)).path;
    const versions = [{lang: 'en'}, {lang: 'de'}, {lang: 'fr'}];
    itemUrl = getItemUrl(await createNewsletter(server, {coverPath, versions}));
  });

  const setRole = (role, languages = []) =>
    server.pool.query('UPDATE editors SET role = $1, languages = $2', [
      role,
      languages,
    ]);
  const fetchGermanValues = field =>
    fetchFieldValues(server, '/newsletters?lang=de', field);

  it('saves German for a translator who has lost French', async () => {
    await setRole('translator', ['de', 'fr']);
    const page = await browser.openPage(itemUrl);
    await setRole('translator', ['de']);

    await submitPage(browser, page, {'de.title': 'Ernte'});

    assert.deepEqual(await fetchGermanValues('title'), ['Ernte']);
  });

  describe('from editor to translator', () => {
    let page;

    beforeEach(async () => {
      page = await browser.openPage(itemUrl);
      await setRole('translator', ['de']);
    });

    it('saves their language', async () => {
      await submitPage(browser, page, {'de.title': 'Ernte'});

      assert.deepEqual(await fetchGermanValues('title'), ['Ernte']);
    });

    for (const name of ['coverPath', 'fr.title']) {
      it(`is denied a change to ${name}`, async () => {
        const response = await submitPage(browser, page, {[name]: ''});

        assert.equal(response.status, 403);
      });
    }
  });

  describe('from translator to editor', () => {
    beforeEach(async () => {
      await setRole('translator', ['de']);
      const page = await browser.openPage(itemUrl);
      await setRole('editor');
      await submitPage(browser, page, {'de.title': 'Ernte'});
    });

    it('saves their text', async () => {
      assert.deepEqual(await fetchGermanValues('title'), ['Ernte']);
    });

    it('keeps the shared fields that it lacks', async () => {
      assert.deepEqual(await fetchGermanValues('coverUrl'), [coverPath]);
    });
  });
});
