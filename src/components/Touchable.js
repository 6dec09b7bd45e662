import {Pressable, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';

// Extends the smallest control, 36 dp high, to a 48 dp target.
const HIT_SLOP = 6;

/** The base of every control: a button with press feedback. */
const Touchable = ({style, ...pressableProps}) => {
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  return (
    <Pressable
      role="button"
      hitSlop={HIT_SLOP}
      style={({pressed}) => [
        style,
        pressed && styles.dimmed,
        pressed && !isReduceMotionEnabled && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.8},
  scaled: {transform: [{scale: 0.98}]},
});

export default Touchable;
