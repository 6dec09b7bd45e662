import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {describe, it} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {
  createBrowser,
  EDITOR,
  getFieldError,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const canSignIn = async (server, credentials) => {
  const browser = createBrowser(server.app);
  await browser.signIn(credentials);
  return browser.isSignedIn();
};

describe('editor commands', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  /** Returns the password that the command prints, if any. */
  const runCommand = async (name, email) => {
    const {stdout} = await promisify(execFile)(
      process.execPath,
      [
        fileURLToPath(
          new URL(`../../src/commands/${name}.js`, import.meta.url),
        ),
        email,
      ],
      {env: {DATABASE_URL: server.config.databaseUrl}},
    );
    return stdout.match(/Password: (\S+)/)?.[1];
  };

  it('create an editor with the printed password', async () => {
    const password = await runCommand('createEditor', 'Ben@example.com');

    assert.equal(
      await canSignIn(server, {email: 'ben@example.com', password}),
      true,
    );
  });

  it('reject an editor that exists', async () => {
    await assert.rejects(runCommand('createEditor', EDITOR.email), {
      code: 1,
      stderr: /already exists/,
    });
  });

  it('reject an argument that is not an email address', async () => {
    await assert.rejects(runCommand('createEditor', 'ben'), {
      code: 1,
      stderr: /an email address/,
    });
  });

  it('reset a password to the printed one', async () => {
    const password = await runCommand('resetEditorPassword', EDITOR.email);

    assert.equal(await canSignIn(server, {password}), true);
  });

  it('keep the last administrator', async () => {
    await assert.rejects(runCommand('removeEditor', EDITOR.email), {
      code: 1,
      stderr: /last administrator/,
    });
  });

  for (const name of ['resetEditorPassword', 'removeEditor']) {
    it(`sign the editor out on ${name}`, async () => {
      await createEditor(server.pool, {...EDITOR, email: 'ben@example.com'});

      await runCommand(name, EDITOR.email);

      assert.equal(await browser.isSignedIn(), false);
    });

    it(`report an unknown editor on ${name}`, async () => {
      await assert.rejects(runCommand(name, 'nobody@example.com'), {
        code: 1,
        stderr: /No editor has/,
      });
    });
  }
});

describe('changing one’s password', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const submitChange = fields =>
    browser.submitForm('/admin/account', {
      currentPassword: EDITOR.password,
      newPassword: 'linden in the morning',
      repeatedPassword: 'linden in the morning',
      ...fields,
    });

  it('makes the new password valid', async () => {
    await submitChange();

    assert.equal(
      await canSignIn(server, {password: 'linden in the morning'}),
      true,
    );
  });

  it('keeps this browser signed in', async () => {
    await submitChange();

    assert.equal(await browser.isSignedIn(), true);
  });

  it('signs out every other browser', async () => {
    const otherBrowser = createBrowser(server.app);
    await otherBrowser.signIn();

    await submitChange();

    assert.equal(await otherBrowser.isSignedIn(), false);
  });

  for (const [name, value, expectedError] of [
    ['currentPassword', 'wrong', /not your current password/],
    ['newPassword', 'short', /at least 12 characters/],
    ['repeatedPassword', 'linden in the evening', /not the same/],
  ]) {
    it(`rejects "${value}" as ${name}`, async () => {
      const page = await submitChange({[name]: value});

      assert.match(getFieldError(page, name), expectedError);
    });
  }
});
