import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import {ThemeProvider} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import Icon from '../../components/Icon';
import RemoteImage from '../../components/RemoteImage';
import {THEMES} from '../../constants/themes';
import {CORNER, FIXED_COLORS, SPACE} from '../../constants/tokens';

const renderNothing = () => null;

// The previous screen has loaded `displayUrl`, which shows until the full size covers it.
const renderPhoto = ({source, displayUrl, style}) => (
  <View testID="zoomable-photo" style={style}>
    {displayUrl && (
      <RemoteImage url={displayUrl} resizeMode="contain" style={styles.photo} />
    )}
    <RemoteImage
      testID="full-size-photo"
      url={source.uri}
      resizeMode="contain"
      style={styles.photo}
    />
  </View>
);

/** Route params: `photos` of `{url, displayUrl?, caption?}`, and optionally `initialIndex`. */
const PhotoViewerScreen = ({navigation, route}) => {
  const {photos, initialIndex = 0} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const [index, setIndex] = useState(initialIndex);
  const {caption} = photos[index];

  // With a given size, the viewer skips its own request, whose failure shows nothing.
  const images = useMemo(
    () =>
      photos.map(({url, displayUrl}) => ({
        url,
        width,
        height,
        props: {displayUrl},
      })),
    [photos, width, height],
  );

  return (
    <ThemeProvider theme={THEMES.dark.paper}>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <ImageViewer
          imageUrls={images}
          index={initialIndex}
          onChange={setIndex}
          enableSwipeDown
          onSwipeDown={() => navigation.goBack()}
          // Its save menu calls the CameraRoll module that React Native removed.
          saveToLocalByLongPress={false}
          renderImage={renderPhoto}
          renderIndicator={renderNothing}
          useNativeDriver
        />
        <View style={[styles.closeButton, {top: insets.top + SPACE.sm}]}>
          <BackButton isModal />
        </View>
        {photos.length > 1 && (
          <View style={[styles.label, {top: insets.top + SPACE.sm}]}>
            <AppText variant="labelLarge">
              {t('media.photoPosition', {
                position: index + 1,
                total: photos.length,
              })}
            </AppText>
          </View>
        )}
        <View style={[styles.label, {bottom: insets.bottom + SPACE.md}]}>
          {Boolean(caption) && (
            <AppText variant="titleLarge" numberOfLines={4} style={styles.text}>
              {caption}
            </AppText>
          )}
          <View style={styles.hint}>
            <Icon name="gesture-spread" color="onSurfaceVariant" />
            <AppText
              variant="bodyMedium"
              color="onSurfaceVariant"
              style={styles.text}>
              {t('media.zoomHint')}
            </AppText>
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.scrim},
  photo: {...StyleSheet.absoluteFill, backgroundColor: 'transparent'},
  closeButton: {position: 'absolute', left: SPACE.lg},
  label: {
    position: 'absolute',
    alignSelf: 'center',
    gap: SPACE.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: CORNER.lg,
    backgroundColor: FIXED_COLORS.backdrop,
    pointerEvents: 'none',
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  text: {flexShrink: 1, textAlign: 'center'},
});

export default PhotoViewerScreen;
