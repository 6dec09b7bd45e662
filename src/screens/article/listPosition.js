// Converts between a scroll offset of the reader's FlashList and a reading position.

// An article is finished when its end has risen to this part of the list's height.
const FINISH_LINE_FRACTION = 0.7;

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
 * Returns the anchor of the point that is `y` below the top of the content.
 *
 * @returns {import('../../store/articles/readingSlice').Anchor}
 */
export const findAnchor = (list, y) => {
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

/** Scrolls the point of `anchor` to `topInset` below the top of the list. */
export const scrollToAnchor = (list, anchor, topInset) => {
  const {blockKey, blockIndex, blockFraction} = anchor;
  const blocks = list.props.data;
  const keyIndex = blocks.findIndex(({key}) => key === blockKey);
  // The block's height is unknown until it renders. `viewPosition` aligns a
  // fraction of the block with that fraction of the list, and `viewOffset`
  // moves that point to `topInset`.
  list.scrollToIndex({
    index: keyIndex >= 0 ? keyIndex : Math.min(blockIndex, blocks.length - 1),
    viewPosition: blockFraction,
    viewOffset: list.getWindowSize().height * blockFraction - topInset,
    animated: false,
  });
};
