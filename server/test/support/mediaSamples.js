import {readFileSync} from 'node:fs';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

export const readSample = fileName =>
  readFileSync(new URL(`../samples/${fileName}`, import.meta.url));

export const openVideo = content =>
  new Input({formats: ALL_FORMATS, source: new BufferSource(content)});

/** Lists the types of an MP4 file's top-level boxes, without padding. */
export const listBoxTypes = content => {
  const types = [];
  for (
    let offset = 0;
    offset < content.length;
    offset += content.readUInt32BE(offset)
  ) {
    types.push(content.toString('latin1', offset + 4, offset + 8));
  }
  return types.filter(type => type !== 'free');
};

/**
 * Builds an MP4 file from tracks of the samples.
 *
 * @param {{fileName: string, type: 'video' | 'audio'}[]} tracks
 */
export const buildMp4 = async tracks => {
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const conversions = [];
  for (const {fileName, type} of tracks) {
    conversions.push(
      await Conversion.init({
        input: openVideo(readSample(fileName)),
        output,
        video: {discard: type !== 'video'},
        audio: {discard: type !== 'audio'},
        composable: true,
      }),
    );
  }
  await output.start();
  await Promise.all(conversions.map(conversion => conversion.execute()));
  await output.finalize();
  return Buffer.from(output.target.buffer);
};
