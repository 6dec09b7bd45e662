import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {createBrowser, getText} from '../support/backOffice.js';
import {setUpUpgradedServer} from '../support/testServer.js';
import {CONTENT_ITEMS, DIRECTORY, SESSION_COOKIE} from './fixture.js';

describe('the back office after an upgrade from version 1.0.0', () => {
  const server = setUpUpgradedServer(DIRECTORY);
  let browser;

  beforeEach(async () => {
    // Sessions expire by the real time, which the test clock does not control.
    await server.pool.query("UPDATE editor_sessions SET expire = 'infinity'");
    browser = createBrowser(server.app);
    browser.agent.set('Cookie', SESSION_COOKIE);
  });

  it('keeps the editor signed in', async () => {
    assert.equal(await browser.isSignedIn(), true);
  });

  it("accepts the editor's password", async () => {
    const otherBrowser = createBrowser(server.app);

    await otherBrowser.signIn();

    assert.equal(await otherBrowser.isSignedIn(), true);
  });

  for (const {listUrl, id, title, state} of CONTENT_ITEMS) {
    it(`lists "${title}" as ${state}`, async () => {
      const page = await browser.openPage(`${listUrl}?state=${state}`);

      assert.equal(page.$(`tr:has(a[href="${listUrl}/${id}"])`).length, 1);
    });

    it(`opens "${title}" under its ID`, async () => {
      const page = await browser.openPage(`${listUrl}/${id}`);

      assert.ok(page.$('main form').html().includes(title));
    });
  }

  for (const [url, expected] of [
    ['/admin/media?q=lipa', /Lípa\.jpg/],
    ['/admin/media', /unused\.jpg/],
    ['/admin/products', /Hand Balm/],
    ['/admin/members?q=novakova', /Klára Nováková/],
    ['/admin/notifications?state=sent', /Glass bottles/],
    ['/admin/notifications?state=planned', /July issue/],
    ['/admin/notifications?state=withdrawn', /Withdrawn offer/],
  ]) {
    it(`shows ${expected} at ${url}`, async () => {
      assert.match(getText(await browser.openPage(url), 'main'), expected);
    });
  }
});
