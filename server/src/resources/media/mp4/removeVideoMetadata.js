import {open} from 'node:fs/promises';
import {InvalidMediaError} from '../InvalidMediaError.js';
import {BYTES_PER_MEGABYTE} from '../limits.js';
import {
  assertIntact,
  PADDING_TYPE,
  readFileBoxes,
  TYPE_OFFSET,
} from './boxes.js';
import {cleanMovieBox} from './cleanMovieBox.js';

// The only part that is read into memory. An hour of video needs about 4 MB.
const MAX_MOVIE_BOX_MEGABYTES = 16;
const ZEROS = Buffer.alloc(64 * 1024);

const writeZeros = async (file, start, end) => {
  for (let position = start; position < end; position += ZEROS.length) {
    const length = Math.min(ZEROS.length, end - position);
    await file.write(ZEROS, {length, position});
  }
};

/** Cleans the `moov` box, and returns the ranges of the samples that it keeps. */
const rewriteMovieBox = async (file, {contentStart, end}) => {
  if (end - contentStart > MAX_MOVIE_BOX_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new InvalidMediaError(
      `This video is too long: its index exceeds ${MAX_MOVIE_BOX_MEGABYTES} MB. Split it into shorter parts.`,
    );
  }
  const content = Buffer.alloc(end - contentStart);
  await file.read(content, {position: contentStart});
  const sampleRanges = cleanMovieBox(content);
  await file.write(content, {position: contentStart});
  return sampleRanges;
};

/** Zeroes every byte of `dataBoxes` that lies outside `sampleRanges`. */
const eraseUnusedData = async (file, dataBoxes, sampleRanges) => {
  const ranges = sampleRanges.toSorted((a, b) => a.start - b.start);
  let rangeIndex = 0;
  for (const box of dataBoxes) {
    let position = box.contentStart;
    for (; ranges[rangeIndex]?.end <= box.end; rangeIndex++) {
      const {start, end} = ranges[rangeIndex];
      assertIntact(start >= box.contentStart);
      await writeZeros(file, position, start);
      position = Math.max(position, end);
    }
    await writeZeros(file, position, box.end);
  }
  assertIntact(ranges.length > 0 && rangeIndex === ranges.length);
};

/**
 * Erases, in place, everything but picture and sound from an MP4 file: tags,
 * XMP, and GPS or subtitle tracks with their samples. Nothing is re-encoded.
 * Throws an InvalidMediaError.
 */
export const removeVideoMetadata = async filePath => {
  const file = await open(filePath, 'r+');
  try {
    const boxes = await readFileBoxes(file, (await file.stat()).size);
    const movieBox = boxes.find(box => box.type === 'moov');
    assertIntact(movieBox);
    const sampleRanges = await rewriteMovieBox(file, movieBox);

    const dataBoxes = boxes.filter(box => box.type === 'mdat');
    await eraseUnusedData(file, dataBoxes, sampleRanges);

    for (const box of boxes) {
      if (box !== movieBox && !['ftyp', 'mdat'].includes(box.type)) {
        await file.write(PADDING_TYPE, box.start + TYPE_OFFSET);
        await writeZeros(file, box.contentStart, box.end);
      }
    }
  } finally {
    await file.close();
  }
};
