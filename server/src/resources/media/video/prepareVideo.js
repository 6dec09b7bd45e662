import {createWriteStream} from 'node:fs';
import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
} from 'mediabunny';
import {withCorruptFileError} from '../InvalidMediaError.js';
import {renameByHash} from '../mediaFiles.js';
import {selectTracks} from './selectTracks.js';

const withInput = async (filePath, callback) => {
  const input = new Input({
    formats: [MP4, QTFF],
    source: new FilePathSource(filePath),
  });
  try {
    return await withCorruptFileError('video', () => callback(input));
  } finally {
    input.dispose();
  }
};

// mediabunny's FilePathTarget ignores a partial write, which a full volume causes.
const createFileTarget = async filePath => {
  await writeFile(filePath, '');
  const writable = new WritableStream({
    write: ({data, position}) =>
      pipeline(
        [data],
        createWriteStream(filePath, {flags: 'r+', start: position}),
      ),
  });
  return new StreamTarget(writable, {chunked: true});
};

/** Copies the selected tracks to an MP4 with `moov` first and no metadata. */
const remuxVideo = async (input, outputPath) => {
  const tracks = await selectTracks(input);
  const buildTrackOptions = track => ({discard: !tracks.includes(track)});
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({fastStart: 'reserve'}),
      target: await createFileTarget(outputPath),
    }),
    video: buildTrackOptions,
    audio: buildTrackOptions,
    copy: {mode: 'forced'},
    // Without a creation time, a repeated upload has the same content hash.
    tags: {creationTime: null},
    showWarnings: false,
  });
  const failure = conversion.discardedTracks.find(({track}) =>
    tracks.includes(track),
  );
  if (failure) {
    throw new Error(
      `Cannot copy the ${failure.track.type} track: ${failure.reason}.`,
    );
  }
  await conversion.execute();
};

/** Returns the size on screen, after rotation. */
const measureVideo = filePath =>
  withInput(filePath, async input => {
    const track = await input.getPrimaryVideoTrack();
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
    };
  });

export const prepareUpload = async (sourcePath, outputDirectory) => {
  const outputPath = path.join(outputDirectory, 'video.mp4');
  await withInput(sourcePath, input => remuxVideo(input, outputPath));
  const {width, height} = await measureVideo(outputPath);
  const {size} = await stat(outputPath);
  const mediaPath = await renameByHash(outputPath);
  return {
    path: mediaPath,
    displayPath: mediaPath,
    width,
    height,
    byteSize: size,
  };
};

// The file keeps its bytes, because its URL is their hash.
export const prepareUpgrade = measureVideo;
