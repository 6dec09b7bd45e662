import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../../components/AccentHeadline';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Sprig from '../../../components/Sprig';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useShareContent} from '../../../hooks/useShareContent';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const SPRIG_WIDTH = 148;
// In a narrower window, the text needs the card's whole width.
const ARTWORK_MIN_WINDOW_WIDTH = 340;

const SharePrompt = ({summary}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {shareArticle} = useShareContent();
  const hasArtwork = !useIsNarrow(ARTWORK_MIN_WINDOW_WIDTH);

  return (
    <Card corner="xl" style={styles.card}>
      {hasArtwork && (
        <>
          <View style={styles.circle} />
          <View style={styles.sprig}>
            <Sprig width={SPRIG_WIDTH} />
          </View>
        </>
      )}
      <View style={[styles.texts, hasArtwork && styles.besideArtwork]}>
        <AccentHeadline i18nKey="article.shareTitle" variant="headlineSmall" />
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {t('article.shareText')}
        </AppText>
      </View>
      <Button
        label={t('article.share')}
        icon="share-variant-outline"
        isCompact
        onPress={() => shareArticle(summary)}
        style={styles.button}
      />
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {gap: SPACE.lg, padding: 20},
    circle: {
      position: 'absolute',
      top: -62,
      right: -50,
      width: 176,
      height: 176,
      borderRadius: CORNER.pill,
      backgroundColor: colors.secondaryContainer,
    },
    sprig: {position: 'absolute', top: -8, right: -8},
    texts: {gap: SPACE.sm},
    besideArtwork: {marginRight: 110},
    button: {alignSelf: 'flex-start'},
  });

export default SharePrompt;
