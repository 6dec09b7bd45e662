import {LANGUAGE_CODES} from '../../../../constants/api';
import {loadLocale} from '../../../../i18n/loadLocale';
import {measureText} from '../text/measureText';
import {CARD_FONTS} from '../text/textVariants';

const allText = JSON.stringify(LANGUAGE_CODES.map(loadLocale));
const LETTERS = [
  ...new Set(
    (allText + allText.toUpperCase()).normalize('NFC').match(/\p{L}/gu),
  ),
];

it.each(Object.values(CARD_FONTS))(
  '%s has every letter of the 25 translations',
  font => {
    const missingGlyphWidth = measureText('🌿', {font});

    expect(
      LETTERS.filter(
        letter => measureText(letter, {font}) === missingGlyphWidth,
      ),
    ).toEqual([]);
  },
);
