import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {ROUTES} from '../../../constants/routes';
import {CORNER, SPACE} from '../../../constants/tokens';

// The visible edge of the next photo shows that the gallery scrolls.
const NEXT_PHOTO_WIDTH = 46;

/** Shows `displayUrls`, and opens the full-size `photoUrls` in the viewer. */
const PhotoGallery = ({photoUrls, displayUrls}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const total = photoUrls.length;
  const contentWidth = useSafeAreaFrame().width - 2 * SPACE.lg;
  const photoWidth = total > 1 ? contentWidth - NEXT_PHOTO_WIDTH : contentWidth;

  const openPhotoViewer = initialIndex =>
    navigation.navigate(ROUTES.photoViewer, {
      photos: photoUrls.map((url, index) => ({
        url,
        displayUrl: displayUrls[index],
      })),
      initialIndex,
    });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={photoWidth + SPACE.sm}
      decelerationRate="fast"
      style={styles.gallery}
      contentContainerStyle={styles.photos}>
      {displayUrls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={`${t('media.enlargePhoto')} ${t('media.photoPosition', {position: index + 1, total})}`}
          hitSlop={0}
          onPress={() => openPhotoViewer(index)}>
          <RemoteImage url={url} style={[styles.photo, {width: photoWidth}]} />
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  gallery: {marginHorizontal: -SPACE.lg},
  photos: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
  photo: {aspectRatio: 4 / 3, borderRadius: CORNER.xl},
});

export default PhotoGallery;
