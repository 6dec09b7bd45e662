import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  PixelRatio,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {selectThemeName} from '../../../store/settingsSlice';
import {CardProvider} from '../card/CardContext';
import {CARD_WIDTH} from '../card/cardTokens';
import QrSymbol, {QR_TILE_COLOR} from '../card/parts/QrSymbol';
import CodeHeader from './CodeHeader';

const TILE_WIDTH_RATIO = 296 / 358;
// With the photo, the code ends at this many panel widths from the top.
const CODE_BOTTOM_RATIO = 1.42;

/** A QR code of `value`, as large as the screen allows, below the member of `card`. */
const CodePanel = ({card, value, prompt, detail}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const themeName = useSelector(selectThemeName);
  const [height, setHeight] = useState(Infinity);
  const width = useWindowDimensions().width - 2 * SPACE.lg;
  const tileSize = Math.round(width * TILE_WIDTH_RATIO);

  return (
    <ScrollView
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}>
      <Card corner="xl" style={styles.panel}>
        <CardProvider
          card={{...card, style: themeName}}
          scale={width / CARD_WIDTH}>
          <CodeHeader hasPhoto={height >= width * CODE_BOTTOM_RATIO} />
        </CardProvider>
        <View accessible role="img" aria-label={t('studio.code.label')}>
          <View style={[styles.tile, {width: tileSize, height: tileSize}]} />
          <QrSymbol
            value={value}
            tileSize={tileSize * PixelRatio.get()}
            scale={1 / PixelRatio.get()}
          />
        </View>
        <View style={styles.caption}>
          <AppText variant="titleMedium" style={styles.text}>
            {prompt}
          </AppText>
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            style={styles.text}>
            {detail}
          </AppText>
        </View>
      </Card>
    </ScrollView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACE.lg,
    },
    panel: {alignItems: 'center'},
    tile: {
      borderRadius: CORNER.xl,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: QR_TILE_COLOR,
    },
    caption: {alignSelf: 'stretch', gap: 2, padding: SPACE.lg},
    text: {textAlign: 'center'},
  });

export default CodePanel;
