import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {FIXED_COLORS, PALETTES, TYPE_SCALE} from './tokens';

const buildTheme = (palette, paperBase, navigationBase) => ({
  paper: {
    ...paperBase,
    colors: {...palette, ...FIXED_COLORS},
    fonts: {...paperBase.fonts, ...TYPE_SCALE},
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
  dark: buildTheme(PALETTES.dark, MD3DarkTheme, DarkTheme),
  light: buildTheme(PALETTES.light, MD3LightTheme, DefaultTheme),
};
