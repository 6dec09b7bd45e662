import {useState} from 'react';
import {Animated} from 'react-native';

/** Tracks the reading `progress` from 0 to 1, and whether the offset passed `threshold`. */
export const useReaderScroll = threshold => {
  const [progress] = useState(() => new Animated.Value(0));
  const [isPastThreshold, setIsPastThreshold] = useState(false);

  const handleScroll = ({
    nativeEvent: {contentOffset, contentSize, layoutMeasurement},
  }) => {
    const scrollRange = Math.max(
      contentSize.height - layoutMeasurement.height,
      1,
    );
    progress.setValue(Math.max(contentOffset.y, 0) / scrollRange);
    setIsPastThreshold(contentOffset.y > threshold);
  };

  return {progress, isPastThreshold, handleScroll};
};
