import {useNavigation} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {CORNER} from '../../../constants/tokens';
import {useAdapters, useConfig} from '../../../context/RuntimeContext';
import {useMediaFailure} from '../../../hooks/useMediaFailure';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {resolveMediaUrl} from '../../../utils/urls';
import {ReaderContext} from '../ReaderContext';
import MediaFigure, {getAspectRatio} from './MediaFigure';

/** Mounts the player on the first tap, so an unwatched video costs no data. */
const ArticleVideo = ({url, caption}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {apiUrl} = useConfig();
  const {VideoPlayer} = useAdapters();
  const navigation = useNavigation();
  const {mediaByUrl, posterUrl} = useContext(ReaderContext);
  const {hasFailed, recordFailure, clearFailure} = useMediaFailure(url);
  const [isStarted, setIsStarted] = useState(false);
  const [isPaused, setIsPaused] = useState(false);

  useEffect(
    () => navigation.addListener('blur', () => setIsPaused(true)),
    [navigation],
  );

  // When the app returns, Android resumes a video that its own controls paused.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        setIsPaused(true);
      }
    });
    return () => subscription.remove();
  }, []);

  const startPlayback = () => {
    clearFailure();
    setIsStarted(true);
    setIsPaused(false);
  };

  const handleError = () => {
    recordFailure();
    setIsStarted(false);
  };

  return (
    <MediaFigure
      kind="video"
      aspectRatio={getAspectRatio(mediaByUrl.get(url), 16 / 9)}
      caption={caption}
      isLoaded={isStarted}
      hasFailed={hasFailed}
      onRetry={startPlayback}>
      {isStarted ? (
        <VideoPlayer
          url={resolveMediaUrl(apiUrl, url)}
          isPaused={isPaused}
          onPlay={() => setIsPaused(false)}
          onError={handleError}
          style={styles.player}
        />
      ) : (
        <Touchable
          aria-label={t('media.playVideo')}
          onPress={startPlayback}
          style={styles.poster}>
          {posterUrl && (
            <RemoteImage url={posterUrl} style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.playButton}>
            <Icon name="play" size={30} color="onPrimary" />
          </View>
        </Touchable>
      )}
    </MediaFigure>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    player: {flex: 1, backgroundColor: colors.scrim},
    poster: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    playButton: {
      padding: 13,
      borderRadius: CORNER.pill,
      backgroundColor: colors.primary,
    },
  });

export default ArticleVideo;
