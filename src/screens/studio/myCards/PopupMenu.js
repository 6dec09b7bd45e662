import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import FadeIn from '../../../components/FadeIn';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {BAR_HEIGHT, CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/**
 * A menu below the end of the header. It is no Modal, because iOS cannot present
 * a dialog or the share sheet while one is closing.
 *
 * @param {{items: {label: string, icon: string, color?: string, onPress: Function}[]}} props
 */
const PopupMenu = ({items, onClose}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <FadeIn role="menu" style={[styles.menu, {top: insets.top + BAR_HEIGHT}]}>
        {items.map(({label, icon, color, onPress}) => (
          <Touchable
            key={label}
            role="menuitem"
            hitSlop={0}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.item}>
            <Icon name={icon} color={color} />
            <AppText variant="titleMedium" color={color} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </FadeIn>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    menu: {
      position: 'absolute',
      right: SPACE.lg,
      minWidth: 196,
      maxWidth: '90%',
      paddingVertical: SPACE.xs,
      borderRadius: CORNER.lg,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.elevation.level4,
    },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: 48,
      paddingHorizontal: SPACE.lg,
    },
    label: {flexShrink: 1},
  });

export default PopupMenu;
