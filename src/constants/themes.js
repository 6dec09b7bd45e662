import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {DefaultTheme as PaperDefaultTheme} from 'react-native-paper';
import {FIXED_COLORS, PALETTES, TYPE_SCALE} from './tokens';

const buildTheme = (palette, navigationBase) => ({
  paper: {
    // Importing MD3DarkTheme or MD3LightTheme would bundle all of Paper.
    ...PaperDefaultTheme,
    dark: navigationBase.dark,
    colors: {...palette, ...FIXED_COLORS},
    fonts: {...PaperDefaultTheme.fonts, ...TYPE_SCALE},
  },
  navigation: {
    ...navigationBase,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.tertiary,
    },
  },
});

/** The Paper and navigation themes, by the `theme` setting. */
export const THEMES = {
  dark: buildTheme(PALETTES.dark, DarkTheme),
  light: buildTheme(PALETTES.light, DefaultTheme),
};
