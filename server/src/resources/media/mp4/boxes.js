// An MP4 file is a tree of boxes (ISO/IEC 14496-12). A box starts with a 32-bit
// size and a four-character type.
import {createCorruptFileError} from '../InvalidMediaError.js';

/**
 * @typedef {{type: string, start: number, contentStart: number, end: number}} BoxRange
 * @typedef {{type: string, header: Buffer, content: Buffer}} Box Views of the parent's bytes.
 */

export const TYPE_OFFSET = 4;
export const PADDING_TYPE = 'free';

const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const MAX_SIBLING_COUNT = 10_000;

export const assertIntact = condition => {
  if (!condition) {
    throw createCorruptFileError('video');
  }
};

/** @returns {BoxRange} */
const parseHeader = (header, {start, parentEnd}) => {
  const declaredSize = header.readUInt32BE(0);
  const isLarge = declaredSize === SIZE_IS_64_BIT;
  const contentStart = start + (isLarge ? LARGE_HEADER_SIZE : HEADER_SIZE);
  assertIntact(contentStart <= parentEnd);

  const size = isLarge
    ? Number(header.readBigUInt64BE(HEADER_SIZE))
    : declaredSize;
  const end = declaredSize === SIZE_TO_END ? parentEnd : start + size;
  assertIntact(contentStart <= end && end <= parentEnd);
  const type = header.toString('latin1', TYPE_OFFSET, HEADER_SIZE);
  return {type, start, contentStart, end};
};

/** @returns {Promise<BoxRange[]>} The top-level boxes, read from their headers alone. */
export const readFileBoxes = async (file, fileSize) => {
  const boxes = [];
  const header = Buffer.alloc(LARGE_HEADER_SIZE);
  for (let start = 0; start + HEADER_SIZE <= fileSize;) {
    assertIntact(boxes.length < MAX_SIBLING_COUNT);
    await file.read(header, {position: start});
    boxes.push(parseHeader(header, {start, parentEnd: fileSize}));
    start = boxes.at(-1).end;
  }
  return boxes;
};

/** @returns {Box[]} */
export const parseBoxes = bytes => {
  const boxes = [];
  for (let start = 0; start + HEADER_SIZE <= bytes.length;) {
    assertIntact(boxes.length < MAX_SIBLING_COUNT);
    const {type, contentStart, end} = parseHeader(bytes.subarray(start), {
      start,
      parentEnd: bytes.length,
    });
    boxes.push({
      type,
      header: bytes.subarray(start, contentStart),
      content: bytes.subarray(contentStart, end),
    });
    start = end;
  }
  return boxes;
};

/** Follows the path `types` down from `box`. Returns undefined where it ends early. */
export const findDescendant = (box, ...types) =>
  types.reduce(
    (parent, type) =>
      parent && parseBoxes(parent.content).find(child => child.type === type),
    box,
  );

/** Turns the box into zeroed padding of the same size, so no file offset changes. */
export const eraseBox = box => {
  box.header.write(PADDING_TYPE, TYPE_OFFSET, 'latin1');
  box.content.fill(0);
};
