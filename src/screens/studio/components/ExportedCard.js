import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FadeIn from '../../../components/FadeIn';
import Notice from '../../../components/Notice';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useShareSheet} from '../../../hooks/useShareSheet';
import {formatLink} from '../../../utils/cardLink';
import {CARD_HEIGHTS, CARD_WIDTH} from '../card/cardTokens';
import {useCardOptions} from '../useCardOptions';

// The link and its button, at the default font scale.
const CAPTION_HEIGHT = 104;
const MIN_IMAGE_WIDTH = 110;

/** The captured file at `uri`, or a skeleton until it exists, above the card's link. */
const ExportedCard = ({card, uri}) => {
  const {t} = useTranslation();
  const shareSheet = useShareSheet();
  const {getLabel} = useCardOptions();
  const {fontScale} = useWindowDimensions();
  const [viewport, setViewport] = useState({width: 0, height: 0});

  const aspectRatio = CARD_WIDTH / CARD_HEIGHTS[card.format];
  const width = Math.max(
    MIN_IMAGE_WIDTH,
    Math.min(
      viewport.width - 2 * SPACE.lg,
      (viewport.height - CAPTION_HEIGHT * fontScale) * aspectRatio,
    ),
  );
  const size = {width, height: width / aspectRatio};

  const shareLink = () =>
    shareSheet.shareLink({
      title: t('studio.export.linkMessage'),
      url: card.link,
    });

  return (
    <ScrollView
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
      contentContainerStyle={styles.content}>
      {uri ? (
        <FadeIn
          accessible
          role="img"
          aria-label={getLabel(card, 'type')}
          style={styles.image}>
          <Card style={size}>
            <Image source={{uri}} style={StyleSheet.absoluteFill} />
          </Card>
        </FadeIn>
      ) : (
        <Skeleton style={styles.image}>
          <SkeletonBlock {...size} borderRadius={CORNER.lg} />
        </Skeleton>
      )}
      <Notice
        icon="qrcode"
        text={t('studio.export.opens', {link: formatLink(card.link)})}
      />
      <Button
        label={t('studio.export.shareLink')}
        icon="link-variant"
        variant="text"
        isCompact
        onPress={shareLink}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  image: {marginBottom: SPACE.md},
});

export default ExportedCard;
