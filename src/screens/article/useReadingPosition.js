import debounce from 'lodash-es/debounce';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {
  positionRecorded,
  selectPosition,
} from '../../store/articles/readingSlice';
import {selectFontSize} from '../../store/settingsSlice';
import {calculateProgress, findAnchor, scrollToAnchor} from './listPosition';

const RECORD_DEBOUNCE_MS = 300;
// Scroll offsets are rounded to device pixels.
const END_TOLERANCE = 1;

/**
 * Records the reading position while the list scrolls. Returns to it when the
 * article opens, when it is corrected and when the font size changes.
 *
 * @param {object} options
 * @param {number} options.topInset The height of the toolbar that covers the list.
 */
export const useReadingPosition = ({id, newsletter, body, topInset}) => {
  const store = useStore();
  const fontSize = useSelector(selectFontSize);
  const listRef = useRef(null);
  const anchorRef = useRef(selectPosition(store.getState(), id)?.anchor);
  const [animatedProgress] = useState(() => new Animated.Value(0));

  const recordPosition = useMemo(
    () =>
      debounce(
        position => store.dispatch(positionRecorded(position)),
        RECORD_DEBOUNCE_MS,
      ),
    [store],
  );
  useEffect(() => () => recordPosition.flush(), [recordPosition]);

  useLayoutEffect(() => {
    // The new layout causes scroll events, which replace anchorRef.current.
    const anchor = anchorRef.current;
    if (body && anchor) {
      const frameId = requestAnimationFrame(() =>
        scrollToAnchor(listRef.current, anchor, topInset),
      );
      return () => cancelAnimationFrame(frameId);
    }
  }, [body, fontSize, topInset]);

  const handleScroll = ({contentOffset, contentSize, layoutMeasurement}) => {
    if (!body) {
      return;
    }
    const offset = contentOffset.y;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const progress = calculateProgress(listRef.current, {offset, maxOffset});
    // An article that is left at its very end opens at its start again.
    const isInside = offset > 0 && offset < maxOffset - END_TOLERANCE;
    anchorRef.current = isInside
      ? findAnchor(listRef.current, offset + topInset)
      : null;
    animatedProgress.setValue(progress);
    recordPosition({
      newsletter,
      anchor: anchorRef.current,
      progress,
      readingMinutes: body.readingMinutes,
    });
  };

  return {listRef, animatedProgress, handleScroll};
};
