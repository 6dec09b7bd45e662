import partition from 'lodash-es/partition.js';
import {InvalidMediaError} from '../InvalidMediaError.js';
import {eraseBox, findDescendant, parseBoxes} from './boxes.js';
import {listChunkRanges} from './sampleTable.js';

// What playback needs. Cameras write a location into udta, meta and uuid boxes
// and into boxes of their own, so every type that is not listed is erased.
const KEPT_CHILD_TYPES = {
  moov: ['mvhd', 'trak'],
  trak: ['tkhd', 'edts', 'mdia'],
  edts: ['elst'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'dinf', 'stbl'],
  dinf: ['dref'],
  // prettier-ignore
  stbl: ['stsd', 'stts', 'ctts', 'cslg', 'stss', 'sdtp', 'stsc', 'stsz', 'stco', 'co64', 'sgpd', 'sbgp'],
};

// H.264, HEVC, Dolby Vision, AV1 and VP9. A track of JPEG frames could hold EXIF data.
const VIDEO_CODEC_PATTERN = /^(avc[13]|hvc1|hev1|dvh[1e]|av01|vp09)$/;

const readFourCharacterCode = (box, offset) =>
  box?.content.toString('latin1', offset, offset + 4);

const findSampleTable = track => findDescendant(track, 'mdia', 'minf', 'stbl');

const getHandlerType = track =>
  readFourCharacterCode(findDescendant(track, 'mdia', 'hdlr'), 8);

const getCodec = track =>
  readFourCharacterCode(findDescendant(findSampleTable(track), 'stsd'), 12);

const isVideoTrack = track =>
  getHandlerType(track) === 'vide' && VIDEO_CODEC_PATTERN.test(getCodec(track));

const isAudioTrack = track => getHandlerType(track) === 'soun';

const eraseUnlistedDescendants = box => {
  const keptTypes = KEPT_CHILD_TYPES[box.type];
  for (const child of keptTypes ? parseBoxes(box.content) : []) {
    if (keptTypes.includes(child.type)) {
      eraseUnlistedDescendants(child);
    } else {
      eraseBox(child);
    }
  }
};

/**
 * Erases, in place, everything but the video and audio tracks from the content
 * of a `moov` box. Returns the file ranges of those tracks' samples.
 */
export const cleanMovieBox = content => {
  const movie = {type: 'moov', content};
  if (findDescendant(movie, 'mvex')) {
    throw new InvalidMediaError(
      'This video is a fragmented MP4, as streaming tools record it. Export it as a standard MP4.',
    );
  }
  const [keptTracks, otherTracks] = partition(
    parseBoxes(content).filter(box => box.type === 'trak'),
    track => isVideoTrack(track) || isAudioTrack(track),
  );
  if (!keptTracks.some(isVideoTrack)) {
    throw new InvalidMediaError(
      'This file has no video that phones can play. Export it as MP4 with H.264 video.',
    );
  }
  otherTracks.forEach(eraseBox);
  eraseUnlistedDescendants(movie);
  return keptTracks.map(findSampleTable).flatMap(listChunkRanges);
};
