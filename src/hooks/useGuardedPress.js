import {useId} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 32;

// All controls share it, because the two halves of a double tap can hit different ones.
let lastTap = {};

// A screen reader's press has no position, so its distance is NaN.
const isDoubleTap = (first, second) =>
  second.timeStamp - first.timeStamp < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
    DOUBLE_TAP_DISTANCE;

/**
 * Wraps a control's `onPress` to ignore the second half of a double tap, which
 * would otherwise press whatever has replaced the first target. With
 * `isRepeatable`, both halves count when they hit this same control.
 */
export const useGuardedPress = (onPress, {isRepeatable = false} = {}) => {
  const controlId = useId();

  return event => {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    // Unlike Date.now(), the timestamp excludes the time spent rendering the first tap's result.
    const tap = {controlId, pageX, pageY, timeStamp: event?.timeStamp};
    const isRepeat = isRepeatable && lastTap.controlId === controlId;
    if (isRepeat || !isDoubleTap(lastTap, tap)) {
      lastTap = tap;
      onPress?.(event);
    }
  };
};
