import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {describe, it} from 'node:test';
import sharp from 'sharp';
import {buildImage, createMedia} from '../support/factories.js';
import {fetchMetadata, storeImage} from '../support/images.js';
import {readSample} from '../support/mediaSamples.js';
import {setUpTestServer} from '../support/testServer.js';

/** Enlarged noise, which compresses worse than foliage or gravel. */
const buildDetailedImage = ({width, height}) => {
  const raw = {width: 400, height: 400, channels: 3};
  const noise = createHash('shake128', {outputLength: 400 * 400 * 3}).digest();
  return sharp(noise, {raw}).resize(width, height, {fit: 'fill'});
};

describe('a stored image', () => {
  const server = setUpTestServer();
  const storeSample = fileName =>
    createMedia(server, {content: readSample(fileName)});

  for (const format of ['jpeg', 'png', 'webp', 'avif', 'tiff', 'gif']) {
    it(`can come from a file in the ${format} format`, async () => {
      const media = await storeImage(
        server,
        buildImage({width: 64}).toFormat(format),
      );

      assert.equal((await fetchMetadata(server, media.path)).width, 64);
    });
  }

  it('can come from a HEIC file', async () => {
    const media = await storeSample('display-p3.heic');

    assert.equal((await fetchMetadata(server, media.path)).width, 320);
  });

  it('is at most 2,048 pixels wide', async () => {
    const media = await storeImage(
      server,
      buildImage({width: 3000, height: 300}).jpeg(),
    );

    assert.equal((await fetchMetadata(server, media.path)).width, 2048);
  });

  it('is limited by its area when it is tall', async () => {
    const media = await storeSample('tall.png');

    const {width, height} = await fetchMetadata(server, media.displayPath);
    assert.deepEqual({width, height}, {width: 596, height: 6700});
  });

  it('is displayed 1,080 pixels wide within 220 KB', async () => {
    const media = await storeImage(
      server,
      buildDetailedImage({width: 3000, height: 4000}).jpeg(),
    );

    const {width, size} = await fetchMetadata(server, media.displayPath);
    assert.equal(width, 1080);
    assert.ok(size <= 220_000, `The rendition has ${size} bytes.`);
  });

  it('has a JPEG link preview within 300 KB when it is transparent', async () => {
    const media = await storeImage(
      server,
      buildDetailedImage({width: 1100, height: 1100}).ensureAlpha(0.9).png(),
    );

    const {format, size} = await fetchMetadata(server, media.previewPath);
    assert.equal(format, 'jpeg');
    assert.ok(size <= 300_000, `The rendition has ${size} bytes.`);
  });

  it('keeps transparency in its display rendition', async () => {
    const media = await storeImage(server, buildImage({alpha: 0.5}).png());

    assert.equal(
      (await fetchMetadata(server, media.displayPath)).hasAlpha,
      true,
    );
  });

  it('has a content box without its transparent margins', async () => {
    const {geometry} = await storeImage(
      server,
      buildImage({width: 60, height: 40})
        .extend({left: 5, top: 10, right: 15, bottom: 20, background: '#0000'})
        .png(),
    );

    assert.deepEqual(geometry.contentBox, {
      left: 5,
      top: 10,
      width: 60,
      height: 40,
    });
  });

  it('is its own content box when it is almost transparent', async () => {
    const {geometry} = await storeImage(
      server,
      buildImage({width: 60, height: 40, alpha: 0.1}).png(),
    );

    assert.deepEqual(geometry.contentBox, {
      left: 0,
      top: 0,
      width: 60,
      height: 40,
    });
  });

  it('is opaque when its alpha channel is unused', async () => {
    const {geometry} = await storeImage(server, buildImage({alpha: 1}).png());

    assert.equal(geometry.isOpaque, true);
  });
});
