import {useTranslation} from 'react-i18next';
import {StyleSheet, Text} from 'react-native';
import {SERIF_FONT, SYSTEM_FONT} from '../../../constants/tokens';
import {fitText} from '../../../utils/fitText';
import {useCard, useScaledStyle} from './CardContext';

// Replaces the <accent> tags while the text is fitted. It has no width.
const ACCENT_DELIMITER = '\u2063';

const FONT_STYLES = {
  serif: {fontFamily: SERIF_FONT},
  italic: {fontFamily: SERIF_FONT, fontStyle: 'italic'},
  sans: {fontFamily: SYSTEM_FONT},
};

const VARIANTS = {
  headline: {font: 'serif', tracking: -0.025},
  name: {font: 'serif', fontSize: 44, lineHeight: 50},
  message: {
    font: 'italic',
    fontSize: 38,
    lineHeight: 52,
    maxHeight: 156,
    color: 'secondaryText',
  },
  overline: {
    font: 'sans',
    fontWeight: '600',
    fontSize: 24,
    lineHeight: 32,
    maxHeight: 48,
    tracking: 1 / 6,
    color: 'accent',
  },
  label: {font: 'sans', fontWeight: '600', fontSize: 28, lineHeight: 34},
  link: {font: 'sans', fontWeight: '500', fontSize: 36, lineHeight: 44},
  detail: {font: 'sans', fontSize: 28, lineHeight: 36, color: 'secondaryText'},
};

/**
 * Text that shrinks to fit `width` and `maxHeight`. Further props override those
 * of `variant`. `hasAccent` sets the `<accent>` part of a translation in italics.
 */
const CardText = ({text, variant, isCentered, hasAccent, ...overrides}) => {
  const {i18n} = useTranslation();
  const {colors} = useCard();
  const box = {color: 'text', tracking: 0, ...VARIANTS[variant], ...overrides};
  // Unlike `textTransform`, this follows the app language: Greek capitals lose their accents.
  const casedText =
    variant === 'overline' ? text.toLocaleUpperCase(i18n.language) : text;
  const {lines, fontSize, lineHeight} = fitText(
    hasAccent ? casedText.replace(/<\/?accent>/g, ACCENT_DELIMITER) : casedText,
    box,
  );
  const style = useScaledStyle({
    ...FONT_STYLES[box.font],
    fontWeight: box.fontWeight,
    fontSize,
    lineHeight,
    letterSpacing: box.tracking * fontSize,
    color: colors[box.color],
    // The spare width keeps the platform from breaking the fitted lines again.
    width: 2 * box.width,
    alignSelf: isCentered ? 'center' : 'flex-start',
    textAlign: isCentered ? 'center' : 'left',
    // Phones clip accents and descenders at the bounds of a Text.
    paddingVertical: fontSize / 4,
    marginVertical: -fontSize / 4,
  });

  const accentStyle = [styles.accent, {color: colors.accent}];
  return (
    <Text testID="card-text" allowFontScaling={false} style={style}>
      {lines
        .join('\n')
        .split(ACCENT_DELIMITER)
        .map((segment, index) => (
          <Text key={index} style={hasAccent && index % 2 === 1 && accentStyle}>
            {segment}
          </Text>
        ))}
    </Text>
  );
};

const styles = StyleSheet.create({
  accent: {fontStyle: 'italic'},
});

export default CardText;
