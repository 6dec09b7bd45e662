import {Text} from 'react-native';
import {useCard, useScaledStyle} from '../CardContext';
import {fitText} from './fitText';
import {measureText} from './measureText';
import {CARD_FONTS, TEXT_VARIANTS} from './textVariants';

// Replaces the <accent> tags while the text is fitted. It has no width.
const ACCENT_DELIMITER = '\u2063';

/**
 * Text that shrinks to fit `width` and `maxHeight`. Further props override those
 * of `variant`. `hasAccent` sets the `<accent>` part of a translation in italics.
 */
const CardText = ({text, variant, isCentered, hasAccent, ...overrides}) => {
  const {card, colors} = useCard();
  const box = {
    color: 'text',
    tracking: 0,
    ...TEXT_VARIANTS[variant],
    ...overrides,
  };
  // Unlike `textTransform`, this follows the card's language: Greek capitals lose their accents.
  const casedText = box.isUpperCase ? text.toLocaleUpperCase(card.lang) : text;
  const {lines, fontSize, lineHeight} = fitText(
    hasAccent ? casedText.replace(/<\/?accent>/g, ACCENT_DELIMITER) : casedText,
    box,
  );
  const textWidth =
    fontSize * Math.max(0, ...lines.map(line => measureText(line, box)));
  // The spare width keeps the platform from breaking the fitted lines again.
  const width = 2 * box.width;
  const style = useScaledStyle([
    {
      // With a `fontStyle` or `fontWeight`, Android would fall back to the system font.
      fontFamily: box.font,
      fontSize,
      lineHeight,
      letterSpacing: box.tracking * fontSize,
      color: colors[box.color],
      width,
      // Phones clip accents and descenders at the bounds of a Text.
      paddingVertical: fontSize / 4,
      marginVertical: -fontSize / 4,
    },
    isCentered
      ? {alignSelf: 'center', textAlign: 'center'}
      : {marginRight: textWidth - width, textAlign: 'left'},
  ]);

  const accentStyle = {fontFamily: CARD_FONTS.italic, color: colors.accent};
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

export default CardText;
