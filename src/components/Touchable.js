import {Pressable, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';

// Extends the smallest control, 36 dp high, to a 48 dp target.
const HIT_SLOP = 6;

/**
 * The base of every control: a button with press feedback. Unless `isRepeatable`,
 * a double tap presses it once.
 */
const Touchable = ({
  role = 'button',
  isRepeatable = role !== 'link',
  onPress,
  style,
  ...pressableProps
}) => {
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const handlePress = useGuardedPress(onPress, {isRepeatable});
  return (
    <Pressable
      role={role}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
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
