import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {ReaderContext} from '../ReaderContext';
import MediaPlaceholder from './MediaPlaceholder';

/**
 * A 16:9 frame with its caption, or a placeholder. Loaded media stays when the
 * connection is lost.
 *
 * @param {{kind: 'photo' | 'video', status: 'pending' | 'loaded' | 'failed'}} props
 */
const MediaFigure = ({kind, status, caption, onRetry, children}) => {
  const styles = useThemedStyles(createStyles);
  const {isOffline} = useContext(ReaderContext);
  const isAvailable = isOffline ? status === 'loaded' : status !== 'failed';

  return (
    <View style={styles.figure}>
      {isAvailable ? (
        <View style={styles.frame}>{children}</View>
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
      aspectRatio: 16 / 9,
      overflow: 'hidden',
      borderRadius: CORNER.lg,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default MediaFigure;
