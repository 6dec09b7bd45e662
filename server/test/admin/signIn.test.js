import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {createApp} from '../../src/createApp.js';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {createBrowser, EDITOR, getText} from '../support/backOffice.js';
import {countRows} from '../support/database.js';
import {setUpTestServer} from '../support/testServer.js';

describe('sign-in', () => {
  const server = setUpTestServer({TRUST_PROXY: '1'});
  let browser;

  beforeEach(async () => {
    await createEditor(server.pool, EDITOR);
    browser = createBrowser(server.app);
  });

  const failSignIn = async attemptCount => {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
      await browser.signIn({password: 'wrong'});
    }
  };

  it('ignores case and spaces around the email address', async () => {
    await browser.signIn({email: ' Anna@Example.com '});

    assert.equal(await browser.isSignedIn(), true);
  });

  it('rejects a wrong password', async () => {
    await browser.signIn({password: 'wrong'});

    assert.equal(await browser.isSignedIn(), false);
  });

  it('does not reveal that an account is unknown', async () => {
    const page = await browser.signIn({email: 'nobody@example.com'});

    assert.match(
      getText(page, '.banner'),
      /email address or the password is wrong/,
    );
  });

  it('renews the session ID', async () => {
    await browser.openPage('/admin/sign-in');
    const {csrfToken} = browser;
    await browser.signIn();
    const earlierCookie = browser.cookie;

    await browser.signIn({csrfToken});

    assert.notEqual(browser.cookie, earlierCookie);
  });

  it('is valid on another instance', async () => {
    await browser.signIn();

    const response = await createBrowser(createApp(server))
      .agent.get('/admin/account')
      .set('Cookie', browser.cookie);

    assert.equal(response.status, 200);
  });

  it('returns to the requested page', async () => {
    const response = await browser.signIn({returnTo: '/admin/events?page=2'});

    assert.equal(response.get('Location'), '/admin/events?page=2');
  });

  it('never returns to another site', async () => {
    const response = await browser.signIn({returnTo: '//other.example/admin/'});

    assert.equal(response.get('Location'), '/admin');
  });

  it('ends with sign-out, also for a copy of the cookie', async () => {
    await browser.signIn();

    await browser.submitForm('/admin/sign-out');

    const response = await server.client
      .get('/admin/account')
      .set('Cookie', browser.cookie);
    assert.equal(response.status, 303);
  });

  it('ends with sign-out from a tab that has an outdated CSRF token', async () => {
    await browser.signIn();

    await browser.submitForm('/admin/sign-out', {csrfToken: 'outdated'});

    assert.equal(await browser.isSignedIn(), false);
  });

  it("is rejected with another browser's CSRF token", async () => {
    const otherBrowser = createBrowser(server.app);
    await otherBrowser.openPage('/admin/sign-in');

    await browser.signIn({csrfToken: otherBrowser.csrfToken});

    assert.equal(await browser.isSignedIn(), false);
  });

  it('stores no session for opening its page', async () => {
    await browser.openPage('/admin/sign-in');

    assert.equal(await countRows(server, 'editor_sessions'), 0);
  });

  it('stores no session for a failure', async () => {
    await browser.signIn({password: 'wrong'});

    assert.equal(await countRows(server, 'editor_sessions'), 0);
  });

  it('leaves no session after sign-out', async () => {
    await browser.signIn();

    const response = await browser.submitForm('/admin/sign-out');
    await browser.openPage(response.get('Location'));

    assert.equal(await countRows(server, 'editor_sessions'), 0);
  });

  it('is throttled on every instance after 10 failures', async () => {
    await failSignIn(10);

    const response = await createBrowser(createApp(server)).signIn();

    assert.equal(response.status, 429);
  });

  it('does not count a success as a failure', async () => {
    await failSignIn(9);
    await createBrowser(server.app).signIn();

    await browser.signIn();

    assert.equal(await browser.isSignedIn(), true);
  });

  it('is not throttled by failures from another IP address', async () => {
    await failSignIn(10);
    browser.agent.set('X-Forwarded-For', '203.0.113.7');

    await browser.signIn();

    assert.equal(await browser.isSignedIn(), true);
  });

  it('works again a minute after the failures', async () => {
    server.clock.setTime('2027-06-08T12:00:00Z');
    await failSignIn(10);
    server.clock.setTime('2027-06-08T12:01:00Z');

    await browser.signIn();

    assert.equal(await browser.isSignedIn(), true);
  });
});

describe('sign-in on an HTTPS URL', () => {
  const server = setUpTestServer({
    PUBLIC_URL: 'https://tilia.example',
    TRUST_PROXY: '1',
  });

  it('sets a cookie that scripts, other sites and plain HTTP cannot use', async () => {
    const response = await server.client
      .get('/admin/sign-in')
      .set('X-Forwarded-Proto', 'https');

    assert.match(
      response.get('Set-Cookie')[0],
      /; HttpOnly; Secure; SameSite=Lax$/,
    );
  });

  it('explains why it is unavailable over plain HTTP', async () => {
    const page = await createBrowser(server.app).openPage('/admin/sign-in');

    assert.match(getText(page, 'main'), /needs HTTPS.*TRUST_PROXY/);
  });
});
