import {VIDEO_EXPORT_HINT} from '../formats.js';
import {
  createCorruptFileError,
  InvalidMediaError,
} from '../InvalidMediaError.js';

// RFC 6381 codec strings of what both iOS and Android play. Video: H.264
// Baseline, Main and High; HEVC Main and Main 10. Audio: AAC and MP3.
const PLAYABLE_CODEC_PATTERN =
  /^(avc[13]\.(42|4d|64)|(hev1|hvc1)\.[12]\.|mp4a\.|mp3$)/i;

const DURATION_TOLERANCE_SECONDS = 0.25;

const isPlayable = async track =>
  PLAYABLE_CODEC_PATTERN.test(await track.getCodecParameterString());

// mediabunny reads a truncated file up to its last complete packet, without an error.
const isTruncated = async track => {
  const storedDuration = await track.computeDuration();
  const declaredDuration = await track.getDurationFromMetadata();
  return declaredDuration - storedDuration > DURATION_TOLERANCE_SECONDS;
};

/**
 * Selects one video track, and one audio track unless the video is silent.
 * Throws an InvalidMediaError.
 *
 * @param {import('mediabunny').Input} input
 */
export const selectTracks = async input => {
  if (!(await input.getPrimaryVideoTrack())) {
    throw (await input.getPrimaryAudioTrack())
      ? new InvalidMediaError('This file has sound but no video.')
      : createCorruptFileError('video');
  }
  const videoTrack = await input.getPrimaryVideoTrack({filter: isPlayable});
  if (!videoTrack) {
    throw new InvalidMediaError(
      `Many phones cannot play this video’s format. ${VIDEO_EXPORT_HINT}`,
    );
  }
  const audioTrack = await input.getPrimaryAudioTrack({filter: isPlayable});
  if (!audioTrack && (await input.getPrimaryAudioTrack())) {
    throw new InvalidMediaError(
      `Many phones cannot play this video’s sound. ${VIDEO_EXPORT_HINT}`,
    );
  }

  const tracks = audioTrack ? [videoTrack, audioTrack] : [videoTrack];
  for (const track of tracks) {
    if (await isTruncated(track)) {
      throw createCorruptFileError('video');
    }
  }
  return tracks;
};
