import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createMedia} from '../support/factories.js';
import {
  buildMp4,
  listBoxTypes,
  openVideo,
  readSample,
} from '../support/mediaSamples.js';
import {setUpTestServer} from '../support/testServer.js';

const H264_TRACK = {fileName: 'fragmented.mp4', type: 'video'};
const AAC_TRACK = {fileName: 'fragmented.mp4', type: 'audio'};
const OPUS_TRACK = {fileName: 'vp9.mp4', type: 'audio'};

const mov = readSample('rotated-with-location.mov');

const listCodecs = async content =>
  Promise.all(
    (await openVideo(content).getTracks()).map(track => track.getCodec()),
  );

describe('a stored video', () => {
  const server = setUpTestServer();
  const storeAndFetch = async content => {
    const {path} = await createMedia(server, {content});
    return (await server.client.get(path).expect(200)).body;
  };

  for (const fileName of [
    'rotated-with-location.mov',
    'fragmented.mp4',
    'hevc-hev1.mp4',
  ]) {
    it(`is an ordinary MP4 with moov first, from ${fileName}`, async () => {
      const served = await storeAndFetch(readSample(fileName));

      assert.deepEqual(listBoxTypes(served), ['ftyp', 'moov', 'mdat']);
    });

    it(`keeps all 10 frames of ${fileName}`, async () => {
      const served = await storeAndFetch(readSample(fileName));

      const track = await openVideo(served).getPrimaryVideoTrack();
      assert.equal((await track.computePacketStats()).packetCount, 10);
    });
  }

  it('has no location', async () => {
    assert.equal((await storeAndFetch(mov)).includes('+12.3456'), false);
  });

  it('has no timecode track', async () => {
    assert.equal((await storeAndFetch(mov)).includes('tmcd'), false);
  });

  it('is measured as displayed, after its rotation', async () => {
    const {width, height} = await createMedia(server, {content: mov});

    assert.deepEqual({width, height}, {width: 90, height: 160});
  });

  it('tags HEVC as hvc1', async () => {
    const served = await storeAndFetch(readSample('hevc-hev1.mp4'));

    const track = await openVideo(served).getPrimaryVideoTrack();
    assert.equal(await track.getInternalCodecId(), 'hvc1');
  });

  it('keeps one video track and one playable audio track', async () => {
    const content = await buildMp4([
      H264_TRACK,
      H264_TRACK,
      OPUS_TRACK,
      AAC_TRACK,
    ]);

    assert.deepEqual(await listCodecs(await storeAndFetch(content)), [
      'avc',
      'aac',
    ]);
  });

  it('may be silent', async () => {
    const content = await buildMp4([H264_TRACK]);

    assert.deepEqual(await listCodecs(await storeAndFetch(content)), ['avc']);
  });

  it('has the same path when it is uploaded again later', async context => {
    const {path} = await createMedia(server, {content: mov});
    context.mock.timers.enable({apis: ['Date'], now: Date.now() + 60_000});

    assert.equal((await createMedia(server, {content: mov})).path, path);
  });

  it('is rejected rather than stored without its audio', async () => {
    const content = await buildMp4([H264_TRACK, OPUS_TRACK]);

    await assert.rejects(createMedia(server, {content}), /sound.*AAC/);
  });

  it('is rejected without a video track', async () => {
    const content = await buildMp4([AAC_TRACK]);

    await assert.rejects(createMedia(server, {content}), /no video/);
  });

  it('is rejected when it is truncated after moov', async () => {
    const content = (await storeAndFetch(mov)).subarray(0, -2500);

    await assert.rejects(createMedia(server, {content}), /incomplete/);
  });
});
