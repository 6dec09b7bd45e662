import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {BAR_MAX_FONT_SCALE, CORNER, MOTION, SPACE} from '../constants/tokens';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';
import AppText from './AppText';
import RoundButton from './RoundButton';
import ScreenModal from './ScreenModal';

const DRAG_CLOSE_DISTANCE = 100;
const BACKDROP_HEIGHT_RATIO = 0.05;

const slideTo = (value, toValue) =>
  Animated.timing(value, {
    toValue,
    duration: toValue === 0 ? MOTION.sheetMs : MOTION.slideMs,
    easing: MOTION.easing,
    useNativeDriver: true,
  }).start();

/** The sheet's offset, which follows `isVisible` and a downward drag. */
const useSheetOffset = ({isVisible, onClose}) => {
  const {height} = useWindowDimensions();
  const hiddenOffset = useSelector(selectIsReduceMotionEnabled) ? 0 : height;
  const [translateY] = useState(() => new Animated.Value(hiddenOffset));

  useEffect(() => {
    slideTo(translateY, isVisible ? 0 : hiddenOffset);
  }, [translateY, isVisible, hiddenOffset]);

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        // Modal claims any touch that no child claims at its start.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (event, {dy}) =>
          translateY.setValue(Math.max(0, dy)),
        onPanResponderEnd: (event, {dy}) =>
          dy > DRAG_CLOSE_DISTANCE ? onClose() : slideTo(translateY, 0),
      }),
    [translateY, onClose],
  );

  return {translateY, panHandlers};
};

const SheetContent = ({
  isVisible,
  isTall,
  title,
  subtitle,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const {translateY, panHandlers} = useSheetOffset({isVisible, onClose});
  const handleBackdropPress = useGuardedPress(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable
        aria-hidden
        // Android's hardware keyboard would otherwise focus the backdrop.
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={
          isTall
            ? {height: insets.top + height * BACKDROP_HEIGHT_RATIO}
            : styles.fill
        }
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isTall && styles.fill,
          {
            paddingBottom: Math.max(insets.bottom, SPACE.md),
            transform: [{translateY}],
          },
        ]}>
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.texts}>
              <AppText
                role="heading"
                variant="headlineMedium"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {title}
              </AppText>
              <AppText
                variant="bodySmall"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                {subtitle}
              </AppText>
            </View>
            <RoundButton
              label={t('common.close')}
              icon="close"
              onPress={onClose}
            />
          </View>
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

/** A modal bottom sheet: as high as its children, or nearly full height when `isTall`. */
const Sheet = props => (
  <ScreenModal isVisible={props.isVisible} onClose={props.onClose}>
    <SheetContent {...props} />
  </ScreenModal>
);

const createStyles = colors =>
  StyleSheet.create({
    backdrop: {flex: 1, backgroundColor: colors.backdrop},
    fill: {flex: 1},
    sheet: {
      borderTopLeftRadius: CORNER.xl,
      borderTopRightRadius: CORNER.xl,
      backgroundColor: colors.elevation.level2,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: SPACE.sm,
      borderRadius: CORNER.pill,
      backgroundColor: colors.outline,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.lg,
      paddingVertical: SPACE.md,
    },
    texts: {flex: 1, gap: SPACE.xs},
  });

export default Sheet;
