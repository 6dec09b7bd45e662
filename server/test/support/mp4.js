// Builds MP4 files with a valid box structure. Their samples are not decodable.

const encodeIntegers = (...values) => {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
};

/** Each of `parts` is a Buffer or a Latin-1 string. */
export const buildBox = (type, ...parts) => {
  const bytes = Buffer.concat(
    [type, ...parts].map(part => Buffer.from(part, 'latin1')),
  );
  return Buffer.concat([encodeIntegers(bytes.length + 4), bytes]);
};

export const buildFileTypeBox = brand =>
  buildBox('ftyp', brand, encodeIntegers(0), brand);

const buildTrack = (track, sampleOffset) => {
  const {handler, codec, sample, extraBoxes = [], hasLargeOffsets} = track;
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsd', encodeIntegers(0, 1), buildBox(codec)),
    buildBox('stsc', encodeIntegers(0, 1, 1, 1, 1)),
    buildBox('stsz', encodeIntegers(0, 0, 1, sample.length)),
    hasLargeOffsets
      ? buildBox('co64', encodeIntegers(0, 1, 0, sampleOffset))
      : buildBox('stco', encodeIntegers(0, 1, sampleOffset)),
  );
  const media = buildBox(
    'mdia',
    buildBox('hdlr', encodeIntegers(0, 0), handler),
    buildBox('minf', sampleTable),
  );
  return buildBox('trak', media, ...extraBoxes);
};

export const VIDEO_TRACK = {handler: 'vide', codec: 'avc1', sample: 'PICTURE'};
export const AUDIO_TRACK = {handler: 'soun', codec: 'mp4a', sample: 'SOUND'};

/** `unusedData` follows the samples in `mdat`, and no track refers to it. */
export const buildMp4 = ({
  tracks = [VIDEO_TRACK],
  movieBoxes = [],
  fileBoxes = [],
  unusedData = '',
} = {}) => {
  const fileType = buildFileTypeBox('mp42');
  const samples = tracks.map(({sample}) => sample);
  const getSampleOffset = index =>
    fileType.length + buildBox('mdat', ...samples.slice(0, index)).length;
  return Buffer.concat([
    fileType,
    buildBox('mdat', ...samples, unusedData),
    buildBox(
      'moov',
      ...tracks.map((track, index) =>
        buildTrack(track, getSampleOffset(index)),
      ),
      ...movieBoxes,
    ),
    ...fileBoxes,
  ]);
};
