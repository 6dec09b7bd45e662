import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {
  createBrowser,
  EDITOR,
  getFieldError,
  getFieldValue,
  getText,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {dumpDatabase} from '../support/database.js';
import {setUpTestServer} from '../support/testServer.js';

const EMAIL = 'ola@example.com';
const NEW_PASSWORD = 'linden in the morning';

const readToken = page =>
  new URL(getFieldValue(page, 'link')).searchParams.get('token');

/** Submits the link's form in a new browser. */
const submitLink = async (server, token, password = NEW_PASSWORD) => {
  const visitor = createBrowser(server.app);
  await visitor.openPage('/admin/sign-in');
  const page = await visitor.submitForm('/admin/set-password', {
    token,
    newPassword: password,
    repeatedPassword: password,
  });
  return {visitor, page};
};

describe('an invitation', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitInvitation = fields =>
    browser.submitForm('/admin/team/invite', {
      email: EMAIL,
      role: 'editor',
      ...fields,
    });
  const createToken = async fields => readToken(await submitInvitation(fields));

  it('signs the person in with the chosen role', async () => {
    const token = await createToken({role: 'translator', languages: 'pl'});

    const {visitor} = await submitLink(server, token);

    const page = await visitor.openPage('/admin/account');
    assert.equal(getText(page, '.account a'), `Translator ${EMAIL}`);
  });

  it('gives no access before it is accepted', async () => {
    await submitInvitation();

    const response = await createBrowser(server.app).signIn({
      email: EMAIL,
      password: '',
    });

    assert.equal(response.status, 401);
  });

  it('works once, also for concurrent requests', async () => {
    const token = await createToken();

    const results = await Promise.all([
      submitLink(server, token),
      submitLink(server, token),
    ]);

    assert.equal(results.filter(({page}) => page.status === 410).length, 1);
  });

  it('stays valid after a GET, as by a messenger’s preview', async () => {
    const token = await createToken();
    await server.client.get(`/admin/set-password?token=${token}`).expect(200);

    const {visitor} = await submitLink(server, token);

    assert.equal(await visitor.isSignedIn(), true);
  });

  it('expires after 7 days', async () => {
    server.clock.setTime('2027-06-08T12:00:00Z');
    const token = await createToken();
    server.clock.setTime('2027-06-15T12:00:00Z');

    const {page} = await submitLink(server, token);

    assert.equal(getText(page, 'h1'), 'This link no longer works');
  });

  it('is replaced by a repeated invitation', async () => {
    const firstToken = await createToken();
    await createToken();

    assert.equal((await submitLink(server, firstToken)).page.status, 410);
  });

  it('keeps its token out of the database', async () => {
    const token = await createToken();

    await server.client.get(`/admin/set-password?token=${token}`).expect(200);

    assert.doesNotMatch(await dumpDatabase(server), new RegExp(token));
  });

  it('keeps its token out of the log', async () => {
    const token = await createToken();

    await server.client.get(`/admin/set-password?token=${token}`).expect(200);

    assert.doesNotMatch(JSON.stringify(server.logEntries), new RegExp(token));
  });

  it('needs a password of 12 characters', async () => {
    const {page} = await submitLink(server, await createToken(), 'short');

    assert.match(getFieldError(page, 'newPassword'), /at least 12/);
  });

  for (const [description, fields, name, expectedError] of [
    [
      'a member of the team',
      {email: EDITOR.email.toUpperCase()},
      'email',
      /already on the team/,
    ],
    ['a malformed email address', {email: 'ola'}, 'email', /such as/],
    ['an unknown role', {role: 'owner'}, 'role', /Choose a role/],
    [
      'a translator without languages',
      {role: 'translator'},
      'languages',
      /at least one/,
    ],
  ]) {
    it(`is rejected for ${description}`, async () => {
      const page = await submitInvitation(fields);

      assert.match(getFieldError(page, name), expectedError);
    });
  }
});

describe('a password link', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  /** Issues a link for an account that is signed in with `ownBrowser`. */
  const issueLink = async () => {
    const {id} = await createEditor(server.pool, {...EDITOR, email: EMAIL});
    const ownBrowser = createBrowser(server.app);
    await ownBrowser.signIn({email: EMAIL});
    const token = readToken(await browser.submitForm(`/admin/team/${id}/link`));
    return {token, ownBrowser};
  };

  it('changes nothing until it is used', async () => {
    const {ownBrowser} = await issueLink();

    assert.equal(await ownBrowser.isSignedIn(), true);
  });

  it('sets the new password', async () => {
    const {token, ownBrowser} = await issueLink();
    await submitLink(server, token, 'linden in the evening');

    await ownBrowser.signIn({email: EMAIL, password: 'linden in the evening'});

    assert.equal(await ownBrowser.isSignedIn(), true);
  });

  it('ends the sessions of the old password', async () => {
    const {token, ownBrowser} = await issueLink();

    await submitLink(server, token);

    assert.equal(await ownBrowser.isSignedIn(), false);
  });

  it('stops working when the person changes their password', async () => {
    const {token, ownBrowser} = await issueLink();

    await ownBrowser.submitForm('/admin/account', {
      currentPassword: EDITOR.password,
      newPassword: NEW_PASSWORD,
      repeatedPassword: NEW_PASSWORD,
    });

    assert.equal((await submitLink(server, token)).page.status, 410);
  });
});
