import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createMedia} from '../support/factories.js';
import {AUDIO_TRACK, buildBox, buildMp4, VIDEO_TRACK} from '../support/mp4.js';
import {setUpTestServer} from '../support/testServer.js';

const LOCATION = '+50.0875+014.4213/';

const GPS_TRACK = {handler: 'meta', codec: 'gpmd', sample: LOCATION};

const FILES_BY_LOCATION_SOURCE = {
  'an Android ©xyz tag': {
    movieBoxes: [buildBox('udta', buildBox('©xyz', LOCATION))],
  },
  'a 3GPP loci box': {
    movieBoxes: [buildBox('udta', buildBox('loci', LOCATION))],
  },
  'an iPhone metadata key': {
    movieBoxes: [
      buildBox(
        'meta',
        buildBox('keys', 'com.apple.quicktime.location.ISO6709'),
        buildBox('ilst', LOCATION),
      ),
    ],
  },
  'the user data of a track': {
    tracks: [{...VIDEO_TRACK, extraBoxes: [buildBox('udta', LOCATION)]}],
  },
  'an XMP uuid box': {
    fileBoxes: [buildBox('uuid', `<exif:GPS>${LOCATION}</exif:GPS>`)],
  },
  'leftovers in a free box': {fileBoxes: [buildBox('free', LOCATION)]},
  'a timed metadata track': {tracks: [VIDEO_TRACK, GPS_TRACK, AUDIO_TRACK]},
  'a subtitle track': {
    tracks: [{handler: 'sbtl', codec: 'tx3g', sample: LOCATION}, VIDEO_TRACK],
  },
  'a JPEG cover track': {
    tracks: [VIDEO_TRACK, {handler: 'vide', codec: 'jpeg', sample: LOCATION}],
  },
  'media data outside any track': {unusedData: LOCATION},
};

describe('a served video', () => {
  const server = setUpTestServer();
  const storeAndFetch = async content => {
    const {path} = await createMedia(server, {content});
    return (await server.client.get(path).expect(200)).body;
  };

  for (const [source, options] of Object.entries(FILES_BY_LOCATION_SOURCE)) {
    it(`has no location from ${source}`, async () => {
      const served = await storeAndFetch(buildMp4(options));

      assert.equal(served.includes(LOCATION), false);
    });
  }

  it('no longer declares its GPS track', async () => {
    const served = await storeAndFetch(
      buildMp4({tracks: [VIDEO_TRACK, GPS_TRACK]}),
    );

    assert.equal(served.includes('gpmd'), false);
  });

  it('keeps picture and sound at their offsets', async () => {
    const original = buildMp4({tracks: [VIDEO_TRACK, GPS_TRACK, AUDIO_TRACK]});

    const served = await storeAndFetch(original);

    assert.deepEqual(
      [served.indexOf('PICTURE'), served.indexOf('SOUND')],
      [original.indexOf('PICTURE'), original.indexOf('SOUND')],
    );
  });

  it('is unchanged when it has no metadata', async () => {
    const original = buildMp4({
      tracks: [VIDEO_TRACK, {...AUDIO_TRACK, hasLargeOffsets: true}],
    });

    assert.deepEqual(await storeAndFetch(original), original);
  });
});
