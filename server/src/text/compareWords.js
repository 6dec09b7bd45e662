import {diffArrays} from 'diff';

// Past it, the remaining changed blocks count as replaced whole.
const TIMEOUT_MS = 150;

// A word, a run of spaces, one line break or punctuation mark, or a run of
// symbols, which keeps an emoji whole. The `diffWords` of the diff package
// splits Greek and Cyrillic words.
const SEGMENT_PATTERN =
  /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|['’](?=\p{L})|[.,:](?=\d))*|[^\S\n]+|[\n\p{P}]|[^\s\p{L}\p{N}\p{P}]+/gu;

/**
 * @typedef {object} Segment
 * @property {string} key What is compared. A space has none.
 * @property {string} html
 * @property {boolean} [isAdded]
 * @property {Segment[]} [removedBefore] The earlier text that stood before it.
 *
 * @typedef {object} Block A paragraph, heading or table cell.
 * @property {string} key Blocks with equal keys are unchanged.
 * @property {() => Segment[]} listSegments Called for changed blocks only.
 * @property {Segment[]} [removedBefore] The earlier blocks that stood before it.
 */

export const splitSegments = text => text.match(SEGMENT_PATTERN) ?? [];

/** Lists the runs that differ. `nextIndex` is where the run starts in `newItems`. */
const listHunks = (oldItems, newItems, deadline) => {
  const listKeys = items => items.map(item => item.key);
  const changes = diffArrays(listKeys(oldItems), listKeys(newItems), {
    timeout: deadline - performance.now(),
  }) ?? [
    {removed: true, count: oldItems.length},
    {added: true, count: newItems.length},
  ];

  const hunks = [];
  let oldIndex = 0;
  let newIndex = 0;
  for (const [index, {added, removed, count}] of changes.entries()) {
    // A removal precedes the addition that replaces it.
    if (removed || (added && !changes[index - 1]?.removed)) {
      hunks.push({removed: [], added: [], nextIndex: newIndex});
    }
    if (removed) {
      hunks.at(-1).removed = oldItems.slice(oldIndex, oldIndex + count);
    } else if (added) {
      hunks.at(-1).added = newItems.slice(newIndex, newIndex + count);
    }
    oldIndex += added ? 0 : count;
    newIndex += removed ? 0 : count;
  }
  return hunks;
};

const listWords = segments =>
  segments.flatMap(({key}, index) => (key ? {key, index} : []));

/** Returns the segments of `words`, with the spaces between them. */
const sliceSegments = (segments, words) =>
  words.length > 0
    ? segments.slice(words[0].index, words.at(-1).index + 1)
    : [];

/** Marks `newSegments`, and returns the segments removed after the last of them. */
const markSegments = (oldSegments, newSegments, deadline) => {
  const newWords = listWords(newSegments);
  const end = {removedBefore: []};
  for (const hunk of listHunks(listWords(oldSegments), newWords, deadline)) {
    const nextSegment = newSegments[newWords[hunk.nextIndex]?.index] ?? end;
    nextSegment.removedBefore = sliceSegments(oldSegments, hunk.removed);
    for (const segment of sliceSegments(newSegments, hunk.added)) {
      segment.isAdded = true;
    }
  }
  return end.removedBefore;
};

/**
 * Compares blocks, then the words of those that differ. Sets `isAdded` and
 * `removedBefore` in `newBlocks`, and returns the segments removed after them.
 *
 * @param {Block[]} oldBlocks
 * @param {Block[]} newBlocks
 */
export const markChanges = (oldBlocks, newBlocks) => {
  const deadline = performance.now() + TIMEOUT_MS;
  const listSegments = blocks => blocks.flatMap(block => block.listSegments());
  const end = {removedBefore: []};
  for (const hunk of listHunks(oldBlocks, newBlocks, deadline)) {
    const nextBlock = newBlocks[hunk.nextIndex + hunk.added.length] ?? end;
    nextBlock.removedBefore = markSegments(
      listSegments(hunk.removed),
      listSegments(hunk.added),
      deadline,
    );
  }
  return end.removedBefore;
};
