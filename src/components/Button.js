import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER, SPACE} from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const COLOR_ROLES_BY_VARIANT = {
  filled: {background: 'primary', content: 'onPrimary'},
  tonal: {background: 'primaryContainer', content: 'onPrimaryContainer'},
  outlined: {border: 'outline', content: 'onSurface'},
  text: {content: 'primary'},
  warning: {background: 'tertiary', content: 'onTertiary'},
  destructive: {border: 'outline', content: 'error'},
  disabled: {border: 'outline', content: 'onSurfaceDisabled'},
};

const Button = ({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {background, border, content} =
    COLOR_ROLES_BY_VARIANT[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      isRepeatable={false}
      style={[
        styles.button,
        isCompact && styles.compact,
        border && styles.bordered,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText variant="labelLarge" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: 18,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
  },
  compact: {minHeight: 44},
  bordered: {borderWidth: 1},
  label: {flexShrink: 1, textAlign: 'center'},
});

export default Button;
