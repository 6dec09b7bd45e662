import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {CORNER, MOTION} from '../constants/tokens';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';

export const SkeletonBlock = ({
  width = '100%',
  height,
  borderRadius = CORNER.sm,
}) => {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
};

/** Pulses a layout of SkeletonBlocks while content loads. */
const Skeleton = ({children, style}) => {
  const {t} = useTranslation();
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReduceMotionEnabled) {
      return undefined;
    }
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: MOTION.skeletonMs / 2,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([fadeTo(0.5), fadeTo(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity, isReduceMotionEnabled]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, {opacity}]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  skeleton: {flexShrink: 1, overflow: 'hidden'},
});

export default Skeleton;
