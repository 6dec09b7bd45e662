import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';

/** `variant` is a key of TYPE_SCALE, and `color` is a color role of the theme. */
const AppText = ({
  variant = 'bodyLarge',
  color = 'onSurface',
  style,
  ...textProps
}) => {
  const {colors, fonts} = useTheme();
  return (
    <Text
      style={[fonts[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
};

export default AppText;
