import {useNavigation} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {ROUTES} from '../../../constants/routes';
import {CORNER, FIXED_COLORS, SPACE} from '../../../constants/tokens';
import {useConfig} from '../../../context/RuntimeContext';
import {useMediaFailure} from '../../../hooks/useMediaFailure';
import {resolveMediaUrl} from '../../../utils/urls';
import {ReaderContext} from '../ReaderContext';
import MediaFigure, {getAspectRatio, MIN_ASPECT_RATIO} from './MediaFigure';

/** A photo that is taller than its frame shows its top, and says that it opens. */
const ArticlePhoto = ({url, caption}) => {
  const {t} = useTranslation();
  const {apiUrl} = useConfig();
  const navigation = useNavigation();
  const {photos, mediaByUrl} = useContext(ReaderContext);
  const {hasFailed, recordFailure, clearFailure} = useMediaFailure(url);
  const [isLoaded, setIsLoaded] = useState(false);
  const media = mediaByUrl.get(url);
  const aspectRatio = getAspectRatio(media, 4 / 3);

  const openPhotoViewer = () =>
    navigation.navigate(ROUTES.photoViewer, {
      photos: photos.map(photo => ({
        ...photo,
        displayUrl: mediaByUrl.get(photo.url)?.displayUrl,
      })),
      initialIndex: photos.findIndex(
        photo => photo.url === url && photo.caption === caption,
      ),
    });

  return (
    <MediaFigure
      kind="photo"
      aspectRatio={aspectRatio}
      caption={caption}
      isLoaded={isLoaded}
      hasFailed={hasFailed}
      onRetry={clearFailure}>
      <Touchable
        aria-label={`${t('media.enlargePhoto')} ${caption}`.trim()}
        onPress={openPhotoViewer}
        style={StyleSheet.absoluteFill}>
        <Image
          testID="article-photo"
          source={{uri: resolveMediaUrl(apiUrl, media?.displayUrl ?? url)}}
          resizeMode="contain"
          onLoad={() => setIsLoaded(true)}
          onError={recordFailure}
          style={[styles.photo, {aspectRatio}]}
        />
        {aspectRatio < MIN_ASPECT_RATIO && (
          <View style={styles.hint}>
            <Icon name="arrow-expand" size={16} color="onImageOverlay" />
            <AppText
              variant="labelMedium"
              color="onImageOverlay"
              style={styles.hintText}>
              {t('media.showWholePhoto')}
            </AppText>
          </View>
        )}
      </Touchable>
    </MediaFigure>
  );
};

const styles = StyleSheet.create({
  photo: {width: '100%'},
  hint: {
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.pill,
    backgroundColor: FIXED_COLORS.imageOverlay,
  },
  hintText: {flexShrink: 1},
});

export default ArticlePhoto;
