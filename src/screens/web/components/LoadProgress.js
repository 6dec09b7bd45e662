import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useAnimatedNumber} from '../../../hooks/useAnimatedNumber';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** A line along its parent's bottom edge. `progress` runs from 0 to 1. */
const LoadProgress = ({progress}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scaleX = useAnimatedNumber(progress);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('web.loadingPage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}>
      <Animated.View style={[styles.indicator, {transform: [{scaleX}]}]} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      position: 'absolute',
      right: 0,
      bottom: -1,
      left: 0,
      height: 3,
      pointerEvents: 'none',
      backgroundColor: colors.outlineVariant,
    },
    indicator: {
      flex: 1,
      transformOrigin: 'left',
      backgroundColor: colors.primary,
    },
  });

export default LoadProgress;
