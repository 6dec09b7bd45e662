import {Appearance} from 'react-native';

export const systemAppearance = {
  /** Themes the keyboard, system dialogs and Android's navigation bar for this app. */
  setTheme: themeName => Appearance.setColorScheme(themeName),
};
