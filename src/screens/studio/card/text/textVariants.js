/** The PostScript names of the files in assets/bundled/fonts. */
export const CARD_FONTS = {
  serif: 'NotoSerif-Regular',
  italic: 'NotoSerif-Italic',
  sans: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
};

const CAPITALS = {
  font: CARD_FONTS.semibold,
  lineHeight: 32,
  color: 'accent',
  isUpperCase: true,
};

/** Each holds the `box` fields of fitText, and a key of the card's palette. */
export const TEXT_VARIANTS = {
  headline: {font: CARD_FONTS.serif, tracking: -0.025},
  name: {font: CARD_FONTS.serif, fontSize: 44, lineHeight: 50},
  message: {
    font: CARD_FONTS.italic,
    fontSize: 38,
    lineHeight: 52,
    maxHeight: 140,
    color: 'secondaryText',
  },
  overline: {...CAPITALS, fontSize: 24, maxHeight: 48, tracking: 4 / 24},
  role: {...CAPITALS, fontSize: 22, maxHeight: 54, tracking: 2.5 / 22},
  label: {font: CARD_FONTS.semibold, fontSize: 30, lineHeight: 36},
  body: {font: CARD_FONTS.sans},
  contact: {
    font: CARD_FONTS.medium,
    fontSize: 32,
    lineHeight: 40,
    maxHeight: 48,
  },
  detail: {
    font: CARD_FONTS.sans,
    fontSize: 28,
    lineHeight: 36,
    maxHeight: 50,
    color: 'secondaryText',
  },
};
