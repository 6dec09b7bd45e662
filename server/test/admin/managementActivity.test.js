import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEditor} from '../../src/resources/editors/passwords.js';
import {removeUnusedMedia} from '../../src/resources/media/removeMedia.js';
import {EDITOR, getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {buildImage, createMedia, createProduct} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

describe('Activity outside content', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const fetchActivity = async () =>
    getText(await browser.openPage('/admin/activity'), 'tbody');

  it('names who invited whom', async () => {
    await browser.submitForm('/admin/team/invite', {
      email: 'ola@example.com',
      role: 'translator',
      languages: 'pl',
    });

    assert.match(
      await fetchActivity(),
      /anna@example.com Invited ola@example.com Team · Translator \(Polish\)/,
    );
  });

  it('names both roles of a role change', async () => {
    const {id} = await createEditor(server.pool, {
      ...EDITOR,
      email: 'ben@example.com',
      role: 'editor',
    });

    await browser.submitForm(`/admin/team/${id}`, {role: 'administrator'});

    assert.match(await fetchActivity(), /Team · Editor to Administrator/);
  });

  it('summarizes a member import', async () => {
    await browser.uploadFile('/admin/members/import', {
      fileName: 'june.csv',
      content:
        'member_id,display_name,referral_url\nAB01,Anna,https://a.example',
    });

    assert.match(
      await fetchActivity(),
      /Imported june.csv Members · 1 member: 1 added/,
    );
  });

  it('names a deleted product', async () => {
    const {id} = await createProduct(server, {name: 'Room Mist'});

    await browser.submitForm(`/admin/products/${id}/delete`);

    assert.match(await fetchActivity(), /Deleted Room Mist Product/);
  });

  it('names a deleted file', async () => {
    const {path} = await createMedia(server, {originalName: 'dusk.jpg'});

    await browser.submitForm(`/admin${path}/delete`);

    assert.match(await fetchActivity(), /Deleted dusk.jpg Media/);
  });

  it('loses the name of an erased photo', async () => {
    const {body: media} = await browser.uploadFile('/admin/media', {
      fileName: 'clara-novak.jpg',
      content: await buildImage().jpeg().toBuffer(),
    });

    await removeUnusedMedia(server, [media.path]);

    assert.match(await fetchActivity(), /Created An erased file Media$/);
  });

  it('lists added and removed claim terms', async () => {
    await browser.submitForm('/admin/claim-terms/en', {
      initialTerms: 'cure',
      terms: 'elixir',
    });

    assert.match(
      await fetchActivity(),
      /English Claim terms · Added elixir. Removed cure/,
    );
  });
});
