import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';

// Headlines are large already; at a higher scale, long words would break.
const HEADLINE_MAX_FONT_SCALE = 1.5;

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
      maxFontSizeMultiplier={
        variant.startsWith('headline') ? HEADLINE_MAX_FONT_SCALE : undefined
      }
      {...textProps}
    />
  );
};

export default AppText;
