import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {useSelector} from 'react-redux';
import {MOTION} from '../constants/tokens';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';

/** An Animated.Value that slides to `target`, or jumps there under Reduce Motion. */
export const useAnimatedNumber = target => {
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const [value] = useState(() => new Animated.Value(target));
  const previousTarget = useRef(target);

  useEffect(() => {
    if (target !== previousTarget.current) {
      previousTarget.current = target;
      Animated.timing(value, {
        toValue: target,
        duration: isReduceMotionEnabled ? 0 : MOTION.slideMs,
        easing: MOTION.easing,
        useNativeDriver: true,
      }).start();
    }
  }, [value, target, isReduceMotionEnabled]);

  return value;
};
