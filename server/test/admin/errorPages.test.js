import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createApp} from '../../src/createApp.js';
import {
  createBrowser,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const assertErrorPage = (page, expectedStatus, expectedText) => {
  assert.equal(page.status, expectedStatus);
  assert.equal(page.type, 'text/html');
  assert.match(getText(page, '.error-page'), expectedText);
};

describe('the back office', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  it('has a page for an unknown URL', async () => {
    assertErrorPage(
      await browser.openPage('/admin/unknown'),
      404,
      /Page not found/,
    );
  });

  it('has a page for an invalid CSRF token', async () => {
    const page = await browser.submitForm('/admin/advice/new', {
      csrfToken: 'stale',
    });

    assertErrorPage(page, 403, /nothing was changed/);
  });

  it('names the limit of a form that is too large', async () => {
    const page = await browser.submitForm('/admin/advice/new', {
      'en.answer': 'a'.repeat(16 * 1024 * 1024),
    });

    assertErrorPage(page, 413, /limit of 16.0 MB/);
  });

  it('has a page for the rate limit', async () => {
    const app = createApp({
      ...server,
      config: {...server.config, rateLimitPerMinute: 1},
    });
    await createBrowser(app).openPage('/admin/sign-in');

    assertErrorPage(
      await createBrowser(app).openPage('/admin/sign-in'),
      429,
      /Wait a minute/,
    );
  });

  it('has a page for an unavailable database', async context => {
    context.mock.method(server.pool, 'query', () =>
      Promise.reject(new Error('Query read timeout')),
    );

    assertErrorPage(
      await browser.openPage('/admin/events'),
      503,
      /not answering/,
    );
  });

  it('allows only its own scripts, styles and import map', async () => {
    const policy = (await browser.openPage('/admin/events')).get(
      'Content-Security-Policy',
    );

    assert.match(policy, /default-src 'self'/);
    assert.match(policy, /script-src 'self' 'sha256-[\w+/=]+'(;|$)/);
    assert.doesNotMatch(policy, /unsafe|style-src/);
  });

  it('keeps its pages out of caches', async () => {
    const page = await browser.openPage('/admin/members');

    assert.equal(page.get('Cache-Control'), 'no-store');
  });
});
