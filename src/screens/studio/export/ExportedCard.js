import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import FadeIn from '../../../components/FadeIn';
import Notice from '../../../components/Notice';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {CORNER, SPACE} from '../../../constants/tokens';
import {formatLink} from '../card/cardLink';
import {getAspectRatio} from '../card/cardTokens';
import {useCardOptions} from '../useCardOptions';

const MIN_IMAGE_WIDTH = 110;

/**
 * The image at `uri`, or a skeleton until it exists, above what its code opens,
 * `notices` (the props of each Notice) and `children`.
 */
const ExportedCard = ({card, uri, notices, children}) => {
  const {t} = useTranslation();
  const {getLabel} = useCardOptions();
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const [captionHeight, setCaptionHeight] = useState(0);

  const aspectRatio = getAspectRatio(card.format);
  const width = Math.max(
    MIN_IMAGE_WIDTH,
    Math.min(
      viewport.width - 2 * SPACE.lg,
      (viewport.height - captionHeight - SPACE.sm) * aspectRatio,
    ),
  );
  const size = {width, height: width / aspectRatio};

  return (
    <ScrollView
      onLayout={event => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
      contentContainerStyle={styles.content}>
      {uri ? (
        <FadeIn accessible role="img" aria-label={getLabel(card, 'type')}>
          <Card style={size}>
            <Image source={{uri}} style={StyleSheet.absoluteFill} />
          </Card>
        </FadeIn>
      ) : (
        <Skeleton>
          <SkeletonBlock {...size} borderRadius={CORNER.lg} />
        </Skeleton>
      )}
      <View
        onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}
        style={styles.caption}>
        <Notice
          icon="qrcode"
          text={
            card.linkTarget === 'event'
              ? t('studio.export.opensEvent')
              : t('studio.export.opens', {link: formatLink(card.link)})
          }
        />
        {notices.map(notice => (
          <Notice key={notice.text} {...notice} />
        ))}
        {children}
      </View>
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
  caption: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});

export default ExportedCard;
