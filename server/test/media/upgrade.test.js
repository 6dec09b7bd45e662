import assert from 'node:assert/strict';
import {rm, writeFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {upgradeStoredMedia} from '../../src/admin/media/upgradeStoredMedia.js';
import {resolveMediaFile} from '../../src/resources/media/mediaFiles.js';
import {findMediaByPaths} from '../../src/resources/media/repository.js';
import {buildImage} from '../support/factories.js';
import {fetchMetadata} from '../support/images.js';
import {
  listMediaEntries,
  withFileSystemError,
} from '../support/mediaDirectory.js';
import {readSample} from '../support/mediaSamples.js';
import {setUpTestServer} from '../support/testServer.js';

const photo = await buildImage({width: 1600, height: 900}).jpeg().toBuffer();

describe('media that version 1.0.0 stored', () => {
  const server = setUpTestServer();
  const runUpgrade = () =>
    upgradeStoredMedia(server, new AbortController().signal);
  const findMedia = async path =>
    (await findMediaByPaths(server.pool, [path])).get(path);

  /** Stores the file, and its row as the migration leaves it. */
  const createMigratedMedia = async (path, content) => {
    const isVideo = path.endsWith('.mp4');
    await writeFile(resolveMediaFile(server.config, path), content);
    await server.pool.query(
      `INSERT INTO media (path, display_path, kind, thumbnail_path, preview_path,
         original_name, byte_size, created_at, upgrade_due_at)
       VALUES ($1, $1, $2, $3, $3, 'old', 1, now(), '-infinity')`,
      [path, isVideo ? 'video' : 'image', isVideo ? null : path],
    );
  };

  it('gains a display rendition', async () => {
    await createMigratedMedia('/media/a.jpg', photo);

    await runUpgrade();

    const {displayPath} = await findMedia('/media/a.jpg');
    assert.equal((await fetchMetadata(server, displayPath)).width, 1080);
  });

  it('keeps its URL and its bytes', async () => {
    await createMigratedMedia('/media/a.jpg', photo);

    await runUpgrade();

    assert.deepEqual((await server.client.get('/media/a.jpg')).body, photo);
  });

  it('gains its geometry', async () => {
    await createMigratedMedia(
      '/media/a.png',
      readSample('product-without-margin.png'),
    );

    await runUpgrade();

    assert.equal((await findMedia('/media/a.png')).geometry.isOpaque, false);
  });

  it('gains the displayed size of a video', async () => {
    await createMigratedMedia(
      '/media/a.mp4',
      readSample('rotated-with-location.mov'),
    );

    await runUpgrade();

    const {width, height} = await findMedia('/media/a.mp4');
    assert.deepEqual({width, height}, {width: 90, height: 160});
  });

  it('gains one new file when two instances upgrade at once', async () => {
    await createMigratedMedia('/media/a.jpg', photo);

    await Promise.all([runUpgrade(), runUpgrade()]);

    assert.equal((await listMediaEntries(server)).length, 2);
  });

  it('is upgraded although the file of a newer entry is missing', async () => {
    await createMigratedMedia('/media/a.jpg', photo);
    await createMigratedMedia('/media/missing.jpg', photo);
    await rm(resolveMediaFile(server.config, '/media/missing.jpg'));

    await runUpgrade();

    assert.notEqual((await findMedia('/media/a.jpg')).geometry, null);
  });

  describe('on a read-only volume', () => {
    const failUpgrade = () =>
      assert.rejects(
        withFileSystemError(
          {functionName: 'mkdtemp', code: 'EROFS'},
          runUpgrade,
        ),
        /read-only/,
      );

    it('is displayed at its full size', async () => {
      await createMigratedMedia('/media/a.jpg', photo);

      await failUpgrade();

      assert.equal(
        (await findMedia('/media/a.jpg')).displayPath,
        '/media/a.jpg',
      );
    });

    it('is upgraded once the volume is writable', async () => {
      await createMigratedMedia('/media/a.jpg', photo);
      server.clock.setTime('2027-06-08T12:00:00Z');
      await failUpgrade();

      server.clock.setTime('2027-06-08T13:00:00Z');
      await runUpgrade();

      assert.notEqual((await findMedia('/media/a.jpg')).geometry, null);
    });
  });
});
