import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {removeUnusedMedia} from '../../src/resources/media/removeMedia.js';
import {buildImage, createMedia, createProduct} from '../support/factories.js';
import {
  listMediaEntries,
  withFileSystemError,
} from '../support/mediaDirectory.js';
import {setUpTestServer} from '../support/testServer.js';

describe('removeUnusedMedia', () => {
  const server = setUpTestServer();

  it('removes all four renditions of a transparent image', async () => {
    const content = await buildImage({width: 1200, alpha: 0.5})
      .png()
      .toBuffer();
    const {path} = await createMedia(server, {content});
    assert.equal((await listMediaEntries(server)).length, 4);

    await removeUnusedMedia(server, [path]);

    assert.deepEqual(await listMediaEntries(server), []);
  });

  it('returns a file in use with its usage', async () => {
    const {path} = await createMedia(server);
    await createProduct(server, {name: 'Tea', imagePath: path});

    const [{usage}] = await removeUnusedMedia(server, [path]);

    assert.equal(usage.records[0].title, 'Tea');
  });

  it('returns a file that a read-only directory keeps', async () => {
    const {path} = await createMedia(server);

    const [{media}] = await withFileSystemError(
      {functionName: 'rm', code: 'EROFS'},
      () => removeUnusedMedia(server, [path]),
    );

    assert.equal(media.path, path);
  });
});
