import assert from 'node:assert/strict';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {InvalidMediaError} from '../../src/resources/media/InvalidMediaError.js';
import {buildImage, createMedia} from '../support/factories.js';
import {listMediaEntries} from '../support/mediaDirectory.js';
import {readSample} from '../support/mediaSamples.js';
import {setUpTestServer} from '../support/testServer.js';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

const jpeg = await buildImage({width: 600, height: 400}).jpeg().toBuffer();
const png = await buildImage({width: 600, height: 400}).png().toBuffer();
const mov = readSample('rotated-with-location.mov');

const frames = [png, await sharp(png).negate({alpha: false}).toBuffer()];
const buildAnimation = () => sharp(frames, {join: {animated: true}});

/** Changes the dimensions in the JPEG's frame header. */
const declareDimensions = (width, height) => {
  const content = Buffer.from(jpeg);
  const headerOffset = content.indexOf('ffc0', 'hex');
  content.writeUInt16BE(height, headerOffset + 5);
  content.writeUInt16BE(width, headerOffset + 7);
  return content;
};

const REJECTIONS = [
  ['an empty file', '', /empty/],
  ['an SVG image', SVG, /SVG.*as PNG/],
  [
    'an SVG image with an XML declaration',
    `<?xml version="1.0"?>${SVG}`,
    /SVG/,
  ],
  [
    'an animated GIF',
    await buildAnimation().gif().toBuffer(),
    /Animated.*as MP4/,
  ],
  [
    'an animated WebP',
    await buildAnimation().webp().toBuffer(),
    /Animated.*as MP4/,
  ],
  ['a web page', '<html><script>alert(1)</script>', /JPEG, PNG, WebP/],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2), /damaged/],
  ['a truncated PNG', png.subarray(0, png.length / 2), /damaged/],
  [
    'a truncated HEIC',
    readSample('display-p3.heic').subarray(0, 4000),
    /damaged/,
  ],
  ['a truncated MOV', mov.subarray(0, 4000), /damaged/],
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
  ['a VP9 video', readSample('vp9.mp4'), /cannot play.*H\.264/],
  ['a 4:4:4 video', readSample('h264-444.mp4'), /cannot play.*4:2:0/],
];

describe('media validation', () => {
  const server = setUpTestServer();

  for (const [description, content, expectedMessage] of REJECTIONS) {
    it(`rejects ${description}`, async () => {
      await assert.rejects(createMedia(server, {content}), {
        constructor: InvalidMediaError,
        message: expectedMessage,
      });
    });
  }

  it('detects the kind from the content, not the file name', async () => {
    const content = await buildImage().webp().toBuffer();

    const media = await createMedia(server, {
      content,
      originalName: 'clip.mp4',
    });

    assert.equal(media.kind, 'image');
  });

  it('leaves no file of a rejected video', async () => {
    await assert.rejects(createMedia(server, {content: mov.subarray(0, 4000)}));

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

  it('stores or clearly rejects a video with any byte changed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(mov.length - 1), fc.nat(255), (index, byte) =>
        createMedia(server, {content: mov.with(index, byte)}).then(
          media => media.kind === 'video',
          error => error instanceof InvalidMediaError,
        ),
      ),
      {seed: 1, numRuns: 100},
    );
  });
});
