import assert from 'node:assert/strict';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {InvalidMediaError} from '../../src/resources/media/InvalidMediaError.js';
import {buildImage, createMedia} from '../support/factories.js';
import {listMediaEntries} from '../support/mediaDirectory.js';
import {
  AUDIO_TRACK,
  buildBox,
  buildFileTypeBox,
  buildMp4,
  VIDEO_TRACK,
} from '../support/mp4.js';
import {setUpTestServer} from '../support/testServer.js';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

const jpeg = await buildImage({width: 600, height: 400}).jpeg().toBuffer();
const png = await buildImage({width: 600, height: 400}).png().toBuffer();

/** Changes the dimensions in the JPEG's frame header. */
const declareDimensions = (width, height) => {
  const content = Buffer.from(jpeg);
  const headerOffset = content.indexOf('ffc0', 'hex');
  content.writeUInt16BE(height, headerOffset + 5);
  content.writeUInt16BE(width, headerOffset + 7);
  return content;
};

const REFUSALS = [
  ['an empty file', '', /empty/],
  ['a HEIC photo', buildFileTypeBox('heic'), /HEIC.*Export the photo as JPEG/],
  ['an SVG image', SVG, /SVG.*as PNG/],
  [
    'an SVG image with an XML declaration',
    `<?xml version="1.0"?>${SVG}`,
    /SVG/,
  ],
  ['a QuickTime video', buildFileTypeBox('qt  '), /QuickTime.*as MP4/],
  ['a web page', '<html><script>alert(1)</script>', /JPEG, PNG or WebP/],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), /damaged/],
  ['a truncated PNG', png.subarray(0, png.length / 2), /damaged/],
  ['a truncated MP4', buildMp4().subarray(0, -10), /damaged/],
  [
    'an image over 25 MB',
    Buffer.concat([jpeg], 25 * 1024 * 1024 + 1),
    /limit of 25 MB/,
  ],
  [
    'an image over 100 megapixels',
    declareDimensions(10_001, 10_000),
    /limit of 100 megapixels/,
  ],
  [
    'a fragmented MP4',
    buildMp4({movieBoxes: [buildBox('mvex')]}),
    /standard MP4/,
  ],
  ['an MP4 with sound only', buildMp4({tracks: [AUDIO_TRACK]}), /no video/],
];

describe('media validation', () => {
  const server = setUpTestServer();

  for (const [description, content, expectedMessage] of REFUSALS) {
    it(`refuses ${description}`, async () => {
      await assert.rejects(createMedia(server, {content}), {
        constructor: InvalidMediaError,
        message: expectedMessage,
      });
    });
  }

  it('goes by the content, not the file name', async () => {
    const content = await buildImage().webp().toBuffer();

    const media = await createMedia(server, {
      content,
      originalName: 'clip.mp4',
    });

    assert.equal(media.kind, 'image');
  });

  it('leaves no file of a refused video', async () => {
    await assert.rejects(
      createMedia(server, {content: buildMp4().subarray(0, -10)}),
    );

    assert.deepEqual(await listMediaEntries(server), []);
  });

  it('leaves no file when the database fails', async context => {
    context.mock.method(server.pool, 'connect', () =>
      Promise.reject(new Error('down')),
    );

    await assert.rejects(createMedia(server), /down/);

    assert.deepEqual(await listMediaEntries(server), []);
  });

  it('removes what a killed process left over a day ago', async () => {
    const name = `${Date.parse('2027-06-07T11:00:00Z')}-abc`;
    await mkdir(path.join(server.config.mediaDirectory, '.tmp', name), {
      recursive: true,
    });
    server.clock.setTime('2027-06-08T12:00:00Z');

    await createMedia(server);

    assert.equal((await listMediaEntries(server)).includes(name), false);
  });

  it('stores or clearly refuses an MP4 with any byte changed', async () => {
    const original = buildMp4({tracks: [VIDEO_TRACK, AUDIO_TRACK]});

    await fc.assert(
      fc.asyncProperty(
        fc.nat(original.length - 1),
        fc.nat(255),
        (index, byte) =>
          createMedia(server, {content: original.with(index, byte)}).then(
            media => media.kind === 'video',
            error => error instanceof InvalidMediaError,
          ),
      ),
      {seed: 1, numRuns: 200},
    );
  });
});
