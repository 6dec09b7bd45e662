import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {describe, it} from 'node:test';
import {buildImage, createMedia} from '../support/factories.js';
import {fetchMetadata, storeImage} from '../support/images.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('stored media', () => {
  const server = setUpTestServer();

  it('has its EXIF orientation applied', async () => {
    const media = await storeImage(
      server,
      buildImage({width: 60, height: 40}).withMetadata({orientation: 6}).jpeg(),
    );

    const {width, height} = await fetchMetadata(server, media.path);

    assert.deepEqual({width, height}, {width: 40, height: 60});
  });

  it('has no EXIF data', async () => {
    const media = await storeImage(
      server,
      buildImage()
        .withExif({IFD3: {GPSLatitude: '50/1 5/1 0/1'}})
        .jpeg(),
    );

    assert.equal((await fetchMetadata(server, media.path)).exif, undefined);
  });

  it('has a thumbnail rendition', async () => {
    const media = await storeImage(
      server,
      buildImage({width: 1600, height: 900}).jpeg(),
    );

    assert.equal((await fetchMetadata(server, media.thumbnailPath)).width, 480);
  });

  it('keeps transparency', async () => {
    const media = await storeImage(server, buildImage({alpha: 0.5}).png());

    assert.equal((await fetchMetadata(server, media.path)).hasAlpha, true);
  });

  it('is named by the hash of its content', async () => {
    const media = await createMedia(server);

    const response = await server.client.get(media.path);

    const hash = createHash('sha256').update(response.body).digest('hex');
    assert.equal(media.path, `/media/${hash.slice(0, 32)}.jpg`);
  });

  it('is served as immutable', async () => {
    const media = await createMedia(server);

    const response = await server.client.get(media.path);

    assert.match(response.get('Cache-Control'), /immutable/);
  });

  it('is served in ranges', async () => {
    const media = await createMedia(server);

    const response = await server.client
      .get(media.path)
      .set('Range', 'bytes=0-9')
      .expect(206);

    assert.equal(response.body.length, 10);
  });

  it('responds with not_found for an unknown file', async () => {
    assertProblem(await server.client.get('/media/unknown.jpg'), {
      status: 404,
      code: 'not_found',
    });
  });
});
