import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createApp} from '../../src/createApp.js';
import {STRINGS_BY_LANGUAGE} from '../../src/resources/publicPages/languages.js';
import {createApiClient} from '../support/apiClient.js';
import {getText} from '../support/backOffice.js';
import {createEvent, unpublishItem} from '../support/factories.js';
import {openPublicPage, PUBLISH_BY_PAGE_NAME} from '../support/publicPages.js';
import {setUpTestServer} from '../support/testServer.js';

const assertErrorPage = (page, expectedStatus, expectedTitle) => {
  assert.equal(page.status, expectedStatus);
  assert.equal(getText(page, 'h1'), expectedTitle);
};

describe('a public error page', () => {
  const server = setUpTestServer();

  for (const [pageName, publishItem] of Object.entries(PUBLISH_BY_PAGE_NAME)) {
    it(`replaces a withdrawn ${pageName}`, async () => {
      const item = await publishItem(server);
      await unpublishItem(server, item);

      const page = await openPublicPage(server, item.path);

      assertErrorPage(page, 404, 'No longer available');
    });

    it(`replaces an ${pageName} while the database is unavailable`, async ({
      mock,
    }) => {
      const {path} = await publishItem(server);
      mock.method(server.pool, 'query', () =>
        Promise.reject(new Error('Query read timeout')),
      );

      const page = await openPublicPage(server, path);

      assertErrorPage(page, 503, 'Something went wrong');
    });
  }

  for (const url of ['/articles/1f3c', '/invitations/', '/articles/%E0%A4']) {
    it(`replaces the incomplete link ${url}`, async () => {
      const page = await openPublicPage(server, url);

      assert.equal(getText(page, 'h1'), 'No longer available');
    });
  }

  it('replaces a withdrawn event’s calendar file in a browser', async () => {
    const {id} = await createEvent(server, {publishedAt: null});

    const page = await openPublicPage(server, `/events/${id}/calendar.ics`, {
      Accept: 'text/html,*/*;q=0.8',
    });

    assertErrorPage(page, 404, 'No longer available');
  });

  it('appears past the rate limit', async () => {
    const config = {...server.config, rateLimitPerMinute: 1};
    const client = createApiClient(createApp({...server, config}));
    await client.get('/health');

    const page = await openPublicPage({client}, '/articles/1f3c');

    assertErrorPage(page, 429, 'Something went wrong');
  });

  for (const [acceptLanguage, expected] of [
    ['de-AT,en;q=0.5', 'Nicht mehr verfügbar'],
    ['ja,fi;q=0.8,en;q=0.5', 'Ei enää saatavilla'],
    ['nn-NO', 'Ikke lenger tilgjengelig'],
    ['ja', 'No longer available'],
  ]) {
    it(`follows Accept-Language ${acceptLanguage}`, async () => {
      const page = await openPublicPage(server, '/articles/1f3c', {
        'Accept-Language': acceptLanguage,
      });

      assert.equal(getText(page, 'h1'), expected);
    });
  }
});

describe('the strings of the public pages', () => {
  for (const [lang, strings] of Object.entries(STRINGS_BY_LANGUAGE)) {
    it(`are complete in ${lang}`, () => {
      assert.deepEqual(
        Object.keys(strings),
        Object.keys(STRINGS_BY_LANGUAGE.en),
      );
    });
  }
});
