import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useArticleLink} from '../../../hooks/useArticleLink';
import {useDownload} from '../../../hooks/useDownload';
import {usePrefetchedArticles} from '../../../hooks/usePrefetchedArticles';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {
  continueReadingDismissed,
  selectUnfinishedPosition,
} from '../../../store/articles/readingSlice';

/** @param {{position: import('../../../store/articles/readingSlice').ReadingPosition}} props */
const ContinueReadingCard = ({position, isOffline}) => {
  const {summary, progress, readingMinutes} = position;
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const linkProps = useArticleLink(summary);
  usePrefetchedArticles([summary], {isOffline});

  return (
    <Card style={styles.card}>
      <Touchable hitSlop={0} {...linkProps} style={styles.article}>
        {summary.thumbnailUrl && (
          <RemoteImage url={summary.thumbnailUrl} style={styles.thumbnail} />
        )}
        <View style={styles.texts}>
          <View style={styles.meta}>
            <AppText variant="labelSmall" color="primary">
              {t('news.continueReading')}
            </AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('news.minutesLeft', {
                minutes: Math.ceil(readingMinutes * (1 - progress)),
              })}
            </AppText>
          </View>
          <AppText variant="titleLarge" numberOfLines={1}>
            {summary.title}
          </AppText>
          <View style={styles.progressTrack}>
            <View style={[styles.progressBar, {width: `${progress * 100}%`}]} />
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('common.close')}
        hitSlop={0}
        onPress={() => dispatch(continueReadingDismissed())}
        style={styles.closeButton}>
        <Icon name="close" color="onSurfaceVariant" />
      </Touchable>
    </Card>
  );
};

/** Offers the latest unfinished article, when it can be opened. */
const ContinueReading = ({isOffline}) => {
  const position = useSelector(selectUnfinishedPosition);
  const download = useDownload(position?.summary.id);
  if (!position || (isOffline && !download)) {
    return null;
  }
  return <ContinueReadingCard position={position} isOffline={isOffline} />;
};

const createStyles = colors =>
  StyleSheet.create({
    card: {flexDirection: 'row', marginTop: SPACE.md, marginBottom: SPACE.sm},
    article: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 72,
      paddingVertical: SPACE.sm,
    },
    thumbnail: {width: 52, height: 52, marginLeft: 10, borderRadius: CORNER.md},
    texts: {flex: 1, gap: 2, marginLeft: SPACE.md},
    meta: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm},
    progressTrack: {
      marginTop: SPACE.xs,
      overflow: 'hidden',
      borderRadius: CORNER.pill,
      backgroundColor: colors.outlineVariant,
    },
    progressBar: {height: 3, backgroundColor: colors.primary},
    closeButton: {width: 48, alignItems: 'center', justifyContent: 'center'},
  });

export default ContinueReading;
