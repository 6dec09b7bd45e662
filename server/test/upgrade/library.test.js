import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {upgradeStoredMedia} from '../../src/admin/media/upgradeStoredMedia.js';
import {createBrowser, getText} from '../support/backOffice.js';
import {fetchItems} from '../support/requests.js';
import {setUpUpgradedServer} from '../support/testServer.js';
import {DIRECTORY} from './fixture.js';

describe('accounts and media after an upgrade from version 1.0.0', () => {
  const server = setUpUpgradedServer(DIRECTORY);

  it('make the editor an administrator', async () => {
    const browser = createBrowser(server.app);
    await browser.signIn();

    const page = await browser.openPage('/admin/team');

    assert.equal(getText(page, 'tbody strong'), 'Administrator');
  });

  it('display a cover at its full size until it has a rendition', async () => {
    const summaries = await fetchItems(server, '/newsletters?lang=en');

    const summary = summaries.find(({coverUrl}) => coverUrl);

    assert.equal(summary.coverDisplayUrl, summary.coverUrl);
  });

  it('measure every file in the background', async () => {
    await upgradeStoredMedia(server, new AbortController().signal);

    const {rows} = await server.pool.query(
      `SELECT path FROM media WHERE width IS NULL OR (kind = 'image' AND geometry IS NULL)`,
    );
    assert.deepEqual(rows, []);
  });
});
