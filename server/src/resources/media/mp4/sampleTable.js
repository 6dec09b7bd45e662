import {assertIntact, findDescendant} from './boxes.js';

/**
 * Opens a table box: its entry count at `countOffset`, then entries of
 * `entrySize` bytes.
 */
const openTable = (box, {entrySize, countOffset = 4}) => {
  assertIntact(box?.content.length >= countOffset + 4);
  const count = box.content.readUInt32BE(countOffset);
  const entries = box.content.subarray(countOffset + 4);
  assertIntact(count * entrySize <= entries.length);
  return {count, entries};
};

const openChunkOffsets = sampleTable => {
  const largeOffsets = findDescendant(sampleTable, 'co64');
  const {count, entries} = openTable(
    largeOffsets ?? findDescendant(sampleTable, 'stco'),
    {entrySize: largeOffsets ? 8 : 4},
  );
  return {
    chunkCount: count,
    getChunkOffset: index =>
      largeOffsets
        ? Number(entries.readBigUInt64BE(index * 8))
        : entries.readUInt32BE(index * 4),
  };
};

/** Returns a function that sums the sizes of a run of samples. */
const openSampleSizes = sampleTable => {
  const box = findDescendant(sampleTable, 'stsz');
  assertIntact(box?.content.length >= 8);
  const uniformSize = box.content.readUInt32BE(4);
  if (uniformSize > 0) {
    return (firstIndex, sampleCount) => sampleCount * uniformSize;
  }
  const {count, entries} = openTable(box, {entrySize: 4, countOffset: 8});
  return (firstIndex, sampleCount) => {
    assertIntact(firstIndex + sampleCount <= count);
    let byteCount = 0;
    for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
      byteCount += entries.readUInt32BE(index * 4);
    }
    return byteCount;
  };
};

/**
 * Lists the byte ranges of the file that hold a track's samples.
 *
 * @param {import('./boxes.js').Box} sampleTable The track's `stbl` box.
 * @returns {{start: number, end: number}[]}
 */
export const listChunkRanges = sampleTable => {
  const {chunkCount, getChunkOffset} = openChunkOffsets(sampleTable);
  const sumSampleSizes = openSampleSizes(sampleTable);
  // Each run holds its first chunk number (from 1) and its samples per chunk.
  const runs = openTable(findDescendant(sampleTable, 'stsc'), {entrySize: 12});

  const ranges = [];
  let runIndex = 0;
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    if (
      runIndex < runs.count &&
      runs.entries.readUInt32BE(runIndex * 12) === chunkIndex + 1
    ) {
      samplesPerChunk = runs.entries.readUInt32BE(runIndex * 12 + 4);
      runIndex++;
    }
    const start = getChunkOffset(chunkIndex);
    const end = start + sumSampleSizes(sampleIndex, samplesPerChunk);
    ranges.push({start, end});
    sampleIndex += samplesPerChunk;
  }
  assertIntact(chunkCount === 0 || runIndex === runs.count);
  return ranges;
};
