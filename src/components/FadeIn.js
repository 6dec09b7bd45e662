import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {MOTION} from '../constants/tokens';

/** Fades its children in when it mounts. */
const FadeIn = ({style, ...viewProps}) => {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: MOTION.slideMs,
      easing: MOTION.easing,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return <Animated.View style={[style, {opacity}]} {...viewProps} />;
};

export default FadeIn;
