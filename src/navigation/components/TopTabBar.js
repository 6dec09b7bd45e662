import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  SPACE,
  TOP_TAB_BAR_HEIGHT,
} from '../../constants/tokens';
import {useAnimatedNumber} from '../../hooks/useAnimatedNumber';
import {useThemedStyles} from '../../hooks/useThemedStyles';

// The native driver cannot animate a width, so the underline scales from this one.
const UNDERLINE_BASE_WIDTH = 100;

const Underline = ({tabLayout: {x, width}}) => {
  const styles = useThemedStyles(createStyles);
  const translateX = useAnimatedNumber(x + (width - UNDERLINE_BASE_WIDTH) / 2);
  const scaleX = useAnimatedNumber(width / UNDERLINE_BASE_WIDTH);
  return (
    <Animated.View
      style={[styles.underline, {transform: [{translateX}, {scaleX}]}]}
    />
  );
};

const TopTabBar = ({state, descriptors, navigation}) => {
  const styles = useThemedStyles(createStyles);
  const [layoutsByIndex, setLayoutsByIndex] = useState({});
  const activeLayout = layoutsByIndex[state.index];

  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => (
        <Touchable
          key={route.key}
          role="tab"
          aria-selected={index === state.index}
          hitSlop={SPACE.md}
          onPress={() => navigation.navigate(route.name)}
          onLayout={({nativeEvent: {layout}}) =>
            setLayoutsByIndex(layouts => ({...layouts, [index]: layout}))
          }
          style={styles.tab}>
          <AppText
            variant="titleMedium"
            color={index === state.index ? 'onSurface' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {descriptors[route.key].options.title}
          </AppText>
        </Touchable>
      ))}
      {activeLayout && <Underline tabLayout={activeLayout} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: SPACE.xl,
      height: TOP_TAB_BAR_HEIGHT - SPACE.md,
      marginHorizontal: SPACE.lg,
      marginBottom: SPACE.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    tab: {justifyContent: 'center'},
    underline: {
      position: 'absolute',
      left: 0,
      bottom: -1,
      width: UNDERLINE_BASE_WIDTH,
      height: 2,
      backgroundColor: colors.primary,
    },
  });

export default TopTabBar;
