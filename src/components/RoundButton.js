import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER} from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const COLOR_ROLES_BY_VARIANT = {
  surface: {
    background: 'surface',
    border: 'outlineVariant',
    content: 'onSurface',
  },
  filled: {background: 'primary', content: 'onPrimary'},
  overlay: {background: 'imageOverlay', content: 'onImageOverlay'},
};

/** Shows `icon`, or else `text`. `label` is for screen readers. */
const RoundButton = ({
  label,
  icon,
  iconColor,
  text,
  variant = 'surface',
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {background, border, content} = COLOR_ROLES_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        border && styles.bordered,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...touchableProps}>
      {icon ? (
        <Icon name={icon} size={20} color={iconColor ?? content} />
      ) : (
        <AppText variant="titleLarge" color={content} allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
  bordered: {borderWidth: 1},
});

export default RoundButton;
