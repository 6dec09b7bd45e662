import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {ReaderContext} from '../ReaderContext';
import MediaPlaceholder from './MediaPlaceholder';

export const MIN_ASPECT_RATIO = 9 / 16;

/**
 * Media of unknown size is fitted into a frame of `defaultRatio`, so the text
 * does not move when it loads.
 *
 * @param {import('../../../services/api/types').BodyMedia} [media]
 */
export const getAspectRatio = (media, defaultRatio) =>
  media?.width && media.height ? media.width / media.height : defaultRatio;

/**
 * A frame with its caption, or a placeholder. Loaded media stays when the
 * connection is lost.
 *
 * @param {{kind: 'photo' | 'video'}} props
 */
const MediaFigure = ({
  kind,
  aspectRatio,
  caption,
  isLoaded,
  hasFailed,
  onRetry,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const {isOffline} = useContext(ReaderContext);
  const isAvailable = !hasFailed && (isLoaded || !isOffline);

  return (
    <View style={styles.figure}>
      {isAvailable ? (
        <View
          testID="media-frame"
          style={[
            styles.frame,
            {aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO)},
          ]}>
          {children}
        </View>
      ) : (
        <MediaPlaceholder
          kind={kind}
          onRetry={isOffline ? undefined : onRetry}
        />
      )}
      {caption !== '' && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    figure: {gap: SPACE.sm, marginVertical: SPACE.xs},
    frame: {
      overflow: 'hidden',
      borderRadius: CORNER.lg,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default MediaFigure;
