// Converts between a scroll offset of the reader's FlashList and a reading position.

// An article is finished when its end has risen to this part of the list's height.
const FINISH_LINE_FRACTION = 0.7;
// Scroll offsets are rounded to device pixels.
const END_TOLERANCE = 1;

/** Returns the part of the article that has been read, from 0 to 1. */
export const calculateProgress = (list, {offset, maxOffset}) => {
  const footerTop = list.getLayout(list.props.data.length - 1).y;
  const finishOffset = Math.min(
    footerTop - list.getWindowSize().height * FINISH_LINE_FRACTION,
    maxOffset,
  );
  return Math.min(Math.max(offset, 0) / Math.max(finishOffset, 1), 1);
};

/**
 * Returns the anchor of the point that is `topInset` below the top of the list.
 * It is null at either end, so a finished article opens at its start again.
 *
 * @returns {import('../../store/articles/readingSlice').Anchor | null}
 */
export const findAnchor = (list, {offset, maxOffset, topInset}) => {
  if (offset <= 0 || offset >= maxOffset - END_TOLERANCE) {
    return null;
  }
  const y = offset + topInset;
  let blockIndex = Math.max(list.getFirstVisibleIndex(), 0);
  while (list.getLayout(blockIndex + 1)?.y <= y) {
    blockIndex += 1;
  }
  const layout = list.getLayout(blockIndex);
  return {
    blockKey: list.props.data[blockIndex].key,
    blockIndex,
    blockFraction: (y - layout.y) / layout.height,
  };
};

export const findBlockIndex = (blocks, {blockKey, blockIndex}) => {
  const keyIndex = blocks.findIndex(({key}) => key === blockKey);
  return keyIndex >= 0 ? keyIndex : Math.min(blockIndex, blocks.length - 1);
};

/**
 * Returns the `y` of the anchor's block, and the `viewOffset` from there that
 * puts the anchor's point `topInset` below the top of the list.
 */
export const measureAnchor = (list, anchor, topInset) => {
  const {y, height} = list.getLayout(findBlockIndex(list.props.data, anchor));
  return {y, viewOffset: height * anchor.blockFraction - topInset};
};
