import {Easing, Platform} from 'react-native';

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const CORNER = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999};

export const BAR_HEIGHT = 56;
/** With the gap below it. */
export const TOP_TAB_BAR_HEIGHT = 44 + SPACE.md;
/** Bars have a fixed width to share, so their text scales less than content. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const MOTION = {
  pressMs: 100,
  fadeMs: 180,
  slideMs: 200,
  sheetMs: 280,
  skeletonMs: 1200,
  easing: Easing.bezier(0.2, 0, 0, 1),
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  imageOverlay: 'rgba(11, 21, 17, 0.72)',
  onImageOverlay: '#F3F1E4',
  productBackground: '#E6E6C2',
  backdrop: 'rgba(3, 8, 6, 0.64)',
  shadow: '#000000',
  scrim: '#000000',
};

export const PALETTES = {
  dark: {
    primary: '#E2DF7C',
    onPrimary: '#1A2108',
    primaryContainer: '#293D25',
    onPrimaryContainer: '#F1EFB0',
    secondary: '#9CD3AE',
    onSecondary: '#0B2616',
    secondaryContainer: '#1C3A2B',
    onSecondaryContainer: '#CFEBD7',
    tertiary: '#F2BC7B',
    onTertiary: '#33200A',
    tertiaryContainer: '#382C17',
    onTertiaryContainer: '#FBE0BA',
    error: '#FFA896',
    onError: '#43120A',
    errorContainer: '#43211B',
    onErrorContainer: '#FFDAD1',
    background: '#0B1511',
    onBackground: '#F3F1E4',
    surface: '#13211B',
    onSurface: '#F3F1E4',
    surfaceVariant: '#1C2E26',
    onSurfaceVariant: '#A7B7AB',
    surfaceDisabled: '#1C2E26',
    onSurfaceDisabled: '#6B8275',
    outline: '#6B8275',
    outlineVariant: '#273B31',
    inverseSurface: '#F3F1E4',
    inverseOnSurface: '#16241C',
    inversePrimary: '#24553B',
    elevation: {
      level0: 'transparent',
      level1: '#13211B',
      level2: '#172720',
      level3: '#1C2E26',
      level4: '#22372D',
      level5: '#2A4236',
    },
  },
  light: {
    primary: '#24553B',
    onPrimary: '#FFFCF0',
    primaryContainer: '#E9E9B4',
    onPrimaryContainer: '#22330F',
    secondary: '#2A6845',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#DCE9D5',
    onSecondaryContainer: '#173823',
    tertiary: '#84500C',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#F8E3BE',
    onTertiaryContainer: '#4A2C05',
    error: '#A8341F',
    onError: '#FFFFFF',
    errorContainer: '#F9DDD4',
    onErrorContainer: '#57170B',
    background: '#F6F1E5',
    onBackground: '#16241C',
    surface: '#FFFCF5',
    onSurface: '#16241C',
    surfaceVariant: '#ECE5D3',
    onSurfaceVariant: '#526056',
    surfaceDisabled: '#ECE5D3',
    onSurfaceDisabled: '#7C8577',
    outline: '#7C8577',
    outlineVariant: '#DFD7C2',
    inverseSurface: '#16241C',
    inverseOnSurface: '#F3F1E4',
    inversePrimary: '#E2DF7C',
    elevation: {
      level0: 'transparent',
      level1: '#FFFCF5',
      level2: '#FFFCF5',
      level3: '#FFFDF8',
      level4: '#FFFEFB',
      level5: '#FFFFFF',
    },
  },
};

export const SERIF_FONT = Platform.OS === 'android' ? 'serif' : 'Georgia';
export const SYSTEM_FONT = Platform.OS === 'android' ? 'sans-serif' : 'System';

const SERIF = {fontFamily: SERIF_FONT, fontWeight: '400'};
const REGULAR = {fontFamily: SYSTEM_FONT, fontWeight: '400'};
const SEMIBOLD = {fontFamily: SYSTEM_FONT, fontWeight: '600'};

export const TYPE_SCALE = {
  displaySmall: {...SERIF, fontSize: 36, lineHeight: 42, letterSpacing: -0.8},
  headlineLarge: {...SERIF, fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  headlineMedium: {...SERIF, fontSize: 24, lineHeight: 30, letterSpacing: -0.4},
  headlineSmall: {...SERIF, fontSize: 21, lineHeight: 27, letterSpacing: -0.3},
  titleLarge: {...SERIF, fontSize: 17, lineHeight: 23, letterSpacing: -0.2},
  titleMedium: {
    ...SEMIBOLD,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.15,
  },
  labelLarge: {...SEMIBOLD, fontSize: 15, lineHeight: 20, letterSpacing: -0.15},
  bodyLarge: {...REGULAR, fontSize: 15, lineHeight: 22, letterSpacing: -0.15},
  bodyMedium: {...REGULAR, fontSize: 13, lineHeight: 18, letterSpacing: 0},
  bodySmall: {...REGULAR, fontSize: 12, lineHeight: 16, letterSpacing: 0},
  labelMedium: {...SEMIBOLD, fontSize: 13, lineHeight: 18, letterSpacing: 0},
  labelSmall: {
    ...SEMIBOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
};

/** Reader text by the `fontSize` setting: 0.9, 1 and 1.25 times the base size. */
export const READER_TYPE = {
  s: {
    body: {...SERIF, fontSize: 15.3, lineHeight: 25, letterSpacing: 0},
    heading: {fontSize: 18.9, lineHeight: 24},
  },
  m: {
    body: {...SERIF, fontSize: 17, lineHeight: 28, letterSpacing: 0},
    heading: {fontSize: 21, lineHeight: 27},
  },
  l: {
    body: {...SERIF, fontSize: 21.25, lineHeight: 35, letterSpacing: 0},
    heading: {fontSize: 26.25, lineHeight: 34},
  },
};
