import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {findEditorByEmail} from '../../src/resources/editors/repository.js';
import {
  createBrowser,
  EDITOR,
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {countRows} from '../support/database.js';
import {setUpTestServer} from '../support/testServer.js';

describe('the team', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  const buildOwnUrl = async () =>
    `/admin/team/${(await findEditorByEmail(server.pool, EDITOR.email)).id}`;

  const createSignedInPerson = async access => {
    const email = 'ben@example.com';
    const {id} = await createEditor(server.pool, {...EDITOR, email, ...access});
    const person = {
      url: `/admin/team/${id}`,
      browser: createBrowser(server.app),
    };
    await person.browser.signIn({email});
    return person;
  };

  it('lists a person’s role, languages and last sign-in', async () => {
    server.clock.setTime('2027-06-10T07:40:00Z');
    await createSignedInPerson({role: 'translator', languages: ['de', 'fr']});

    const page = await browser.openPage('/admin/team');

    assert.match(
      getText(page, 'tbody'),
      /ben@example.com Translator French, German 10 June, 09:40/,
    );
  });

  it('marks an expired invitation', async () => {
    await browser.submitForm('/admin/team/invite', {
      email: 'ola@example.com',
      role: 'editor',
    });
    server.clock.setTime('2027-07-01T00:00:00Z');

    const page = await browser.openPage('/admin/team');

    assert.equal(getText(page, '.badge'), 'Invitation expired');
  });

  it('applies a new role to the next request', async () => {
    const person = await createSignedInPerson({role: 'editor'});

    await browser.submitForm(person.url, {role: 'translator', languages: 'de'});

    assert.equal((await person.browser.openPage('/admin/members')).status, 403);
  });

  it('shows a translator only the content sections', async () => {
    const person = await createSignedInPerson({role: 'translator'});

    const page = await person.browser.openPage('/admin/account');

    assert.deepEqual(listTexts(page, '.sidebar nav a'), [
      'Newsletters',
      'Testimonials',
      'Events',
      'Advice',
    ]);
  });

  it('signs a removed person out', async () => {
    const person = await createSignedInPerson({role: 'editor'});

    await browser.submitForm(`${person.url}/delete`);

    assert.equal(await person.browser.isSignedIn(), false);
  });

  it('cannot demote its last administrator', async () => {
    const page = await browser.submitForm(await buildOwnUrl(), {
      role: 'editor',
    });

    assert.match(getText(page, '[data-message]'), /needs an administrator/);
  });

  it('cannot remove its last administrator while another is only invited', async () => {
    await browser.submitForm('/admin/team/invite', {
      email: 'ola@example.com',
      role: 'administrator',
    });

    const page = await browser.submitForm(`${await buildOwnUrl()}/delete`);

    assert.match(getText(page, '[data-message]'), /needs an administrator/);
  });

  it('keeps one of two administrators who remove each other at once', async () => {
    const person = await createSignedInPerson({role: 'administrator'});
    const ownUrl = await buildOwnUrl();

    await Promise.all([
      browser.submitForm(`${person.url}/delete`),
      person.browser.submitForm(`${ownUrl}/delete`),
    ]);

    assert.equal(await countRows(server, 'editors'), 1);
  });
});
