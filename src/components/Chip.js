import {StyleSheet} from 'react-native';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../constants/tokens';
import {useIsNarrow} from '../hooks/useIsNarrow';
import {useThemedStyles} from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABELED_ICON_MIN_WINDOW_WIDTH = 350;

/**
 * A toggle when `isSelected` is a boolean, and otherwise a button. In a narrow
 * window, a chip with an `icon` shows only that.
 */
const Chip = ({
  label,
  icon,
  leading,
  trailingIcon,
  isSelected,
  onPress,
  style,
}) => {
  const styles = useThemedStyles(createStyles);
  const isIconOnly =
    useIsNarrow(LABELED_ICON_MIN_WINDOW_WIDTH) && Boolean(icon);
  const color = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        leading && styles.withLeading,
        isIconOnly && styles.iconOnly,
        isSelected && styles.selected,
        style,
      ]}>
      {leading}
      {icon && <Icon name={icon} size={18} color={color} />}
      {!isIconOnly && (
        <AppText
          variant="labelMedium"
          color={color}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 36,
      paddingHorizontal: SPACE.md,
      borderRadius: CORNER.pill,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    label: {flexShrink: 1},
    iconOnly: {aspectRatio: 1, justifyContent: 'center', paddingHorizontal: 0},
    withLeading: {paddingLeft: 3},
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  });

export default Chip;
