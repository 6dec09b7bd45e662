import debounce from 'lodash-es/debounce';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {
  positionRecorded,
  selectPosition,
} from '../../store/articles/readingSlice';
import {selectFontSize} from '../../store/settingsSlice';
import {
  calculateProgress,
  findAnchor,
  findBlockIndex,
  measureAnchor,
} from './listPosition';

const RECORD_DEBOUNCE_MS = 300;
// While FlashList measures the blocks above, its own correction can undo the first.
const REALIGN_DELAYS_MS = [0, 250];

/** Returns the props that make a FlashList mount at `anchor`, or undefined without one. */
const useInitialScrollProps = ({listRef, blocks, anchor, topInset}) => {
  const [viewOffset, setViewOffset] = useState();
  if (!anchor) {
    return undefined;
  }
  return {
    initialScrollIndex: findBlockIndex(blocks, anchor),
    initialScrollIndexParams: {viewOffset},
    // The block's height is known after the first layout, which precedes painting.
    onCommitLayoutEffect: () => {
      if (viewOffset === undefined) {
        setViewOffset(
          measureAnchor(listRef.current, anchor, topInset).viewOffset,
        );
      }
    },
  };
};

/**
 * Records the reading position while the list scrolls. Returns to it when the
 * article opens, when it is corrected and when the font size changes.
 *
 * @param {object} options
 * @param {number} options.topInset The height of the toolbar that covers the list.
 */
export const useReadingPosition = ({
  id,
  newsletter,
  body,
  blocks,
  topInset,
}) => {
  const store = useStore();
  const fontSize = useSelector(selectFontSize);
  const listRef = useRef(null);
  const [storedAnchor] = useState(
    () => selectPosition(store.getState(), id)?.anchor,
  );
  const anchorRef = useRef(null);
  const initialScrollProps = useInitialScrollProps({
    listRef,
    blocks,
    anchor: body && storedAnchor,
    topInset,
  });
  const [animatedProgress] = useState(() => new Animated.Value(0));

  // It measures when it runs, since a fast scroll ends among blocks of estimated height.
  const recordPosition = useMemo(
    () =>
      debounce((list, scroll, article) => {
        anchorRef.current = findAnchor(list, scroll);
        store.dispatch(
          positionRecorded({
            ...article,
            anchor: anchorRef.current,
            progress: calculateProgress(list, scroll),
          }),
        );
      }, RECORD_DEBOUNCE_MS),
    [store],
  );
  useEffect(() => () => recordPosition.flush(), [recordPosition]);

  useLayoutEffect(() => {
    // The new layout causes scroll events, which replace anchorRef.current.
    const anchor = anchorRef.current;
    if (!anchor) {
      return;
    }
    const scrollToAnchor = () => {
      const list = listRef.current;
      const {y, viewOffset} = measureAnchor(list, anchor, topInset);
      list.scrollToOffset({offset: y + viewOffset, animated: false});
    };
    const timers = REALIGN_DELAYS_MS.map(delayMs =>
      setTimeout(scrollToAnchor, delayMs),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [blocks, fontSize, topInset]);

  const handleScroll = ({contentOffset, contentSize, layoutMeasurement}) => {
    if (!body) {
      return;
    }
    const list = listRef.current;
    const scroll = {
      offset: contentOffset.y,
      maxOffset: contentSize.height - layoutMeasurement.height,
      topInset,
    };
    anchorRef.current = findAnchor(list, scroll);
    animatedProgress.setValue(calculateProgress(list, scroll));
    recordPosition(list, scroll, {
      newsletter,
      readingMinutes: body.readingMinutes,
    });
  };

  return {listRef, animatedProgress, initialScrollProps, handleScroll};
};
