import {StyleSheet} from 'react-native';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../constants/tokens';
import {useThemedStyles} from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A toggle when `isSelected` is a boolean, and otherwise a button. */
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
  const color = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        leading && styles.withLeading,
        isSelected && styles.selected,
        style,
      ]}>
      {leading}
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="labelMedium"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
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
    withLeading: {paddingLeft: 3},
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  });

export default Chip;
