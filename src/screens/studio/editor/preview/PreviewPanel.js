import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import CardPreview from './CardPreview';
import ExpandButton from './ExpandButton';

export const PANEL_HEIGHT = 272;
const CARD_HEIGHT = 240;
const BUTTON_COLUMN_WIDTH = 56;

const PreviewPanel = ({editor: {card, canExport}, onOpen}) => {
  const styles = useThemedStyles(createStyles);
  // On a narrow phone, the button would otherwise cover a square card's QR code.
  const maxCardWidth =
    useWindowDimensions().width - 3 * SPACE.lg - BUTTON_COLUMN_WIDTH;

  return (
    <View style={styles.panel}>
      <View style={styles.spacer} />
      <CardPreview
        card={card}
        height={
          card.format === 'square'
            ? Math.min(CARD_HEIGHT, maxCardWidth)
            : CARD_HEIGHT
        }
        borderRadius={CORNER.md}
      />
      <View style={styles.buttonColumn}>
        <ExpandButton
          isDisabled={!canExport}
          onPress={onOpen}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      height: PANEL_HEIGHT,
      borderRadius: CORNER.xl,
      backgroundColor: colors.surfaceVariant,
    },
    spacer: {flex: 1},
    button: {marginRight: 10, marginBottom: SPACE.lg},
    buttonColumn: {
      flex: 1,
      alignSelf: 'flex-end',
      alignItems: 'flex-end',
      minWidth: BUTTON_COLUMN_WIDTH,
    },
  });

export default PreviewPanel;
