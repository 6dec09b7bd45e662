import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {ROUTES} from '../../constants/routes';
import {useThemedStyles} from '../../hooks/useThemedStyles';

const ICONS_BY_ROUTE = {
  [ROUTES.newsTab]: 'newspaper-variant',
  [ROUTES.testimonials]: 'comment-quote',
  [ROUTES.shop]: 'shopping',
  [ROUTES.office]: 'briefcase-variant',
  [ROUTES.studio]: 'palette-swatch',
};

const BottomTabBar = ({state, descriptors, navigation, insets}) => {
  const styles = useThemedStyles(createStyles);

  const selectTab = route => {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'onSurfaceVariant';
        const icon = ICONS_BY_ROUTE[route.name];
        const {title} = descriptors[route.key].options;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            hitSlop={0}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}
            />
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <AppText
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    // A tab's width follows its label, so that a long translation fits a small phone.
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      minWidth: 48,
      minHeight: 50,
      paddingHorizontal: 2,
    },
    indicator: {
      width: 24,
      height: 3,
      marginHorizontal: 10,
      marginBottom: 5,
      borderBottomLeftRadius: 3,
      borderBottomRightRadius: 3,
    },
    activeIndicator: {backgroundColor: colors.primary},
    label: {
      marginVertical: 3,
      fontSize: 11,
      lineHeight: 14,
      fontWeight: '500',
      letterSpacing: 0,
    },
  });

export default BottomTabBar;
