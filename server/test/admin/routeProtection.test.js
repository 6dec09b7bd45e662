import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import {PROTECTED_ROUTES} from '../support/adminRoutes.js';
import {createBrowser, setUpSignedInBrowser} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const buildUrl = path => path.replace(':id', randomUUID());

const listProtectedPaths = method =>
  PROTECTED_ROUTES.filter(route => route.method === method).map(
    ({path}) => path,
  );

describe('a signed-out request', () => {
  const server = setUpTestServer();

  it('is tested on the routes of nested routers', () => {
    assert.ok(
      listProtectedPaths('post').includes('/admin/newsletters/:id/delete'),
    );
  });

  for (const path of listProtectedPaths('get')) {
    it(`is redirected from GET ${path} to sign-in`, async () => {
      const response = await server.client.get(buildUrl(path)).expect(303);

      assert.match(response.get('Location'), /^\/admin\/sign-in\?/);
    });
  }

  for (const path of listProtectedPaths('post')) {
    it(`is rejected by POST ${path}, also with a valid CSRF token`, async () => {
      const browser = createBrowser(server.app);
      await browser.openPage('/admin/sign-in');

      const response = await browser.submitForm(buildUrl(path));

      assert.equal(response.status, 401);
    });
  }

  it('gets every static file of the sign-in page', async () => {
    const {$} = await createBrowser(server.app).openPage('/admin/sign-in');
    const urls = $('link, script[src]')
      .toArray()
      .map(({attribs}) => attribs.href ?? attribs.src);

    const responses = await Promise.all(
      urls.map(url => server.client.get(url)),
    );

    assert.deepEqual(
      new Set(responses.map(({status}) => status)),
      new Set([200]),
    );
  });
});

describe('a signed-in write', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  for (const path of [
    '/admin/sign-in',
    '/admin/set-password',
    ...listProtectedPaths('post'),
  ]) {
    it(`is rejected by POST ${path} without a CSRF token`, async () => {
      const response = await browser.agent.post(buildUrl(path));

      assert.equal(response.status, 403);
    });
  }

  it('is rejected with the CSRF token of another session', async () => {
    const otherBrowser = createBrowser(server.app);
    await otherBrowser.signIn();

    const response = await browser.submitForm('/admin/account', {
      csrfToken: otherBrowser.csrfToken,
    });

    assert.equal(response.status, 403);
  });
});
