import {useNavigation} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import Touchable from '../../../components/Touchable';
import {ROUTES} from '../../../constants/routes';
import {useConfig} from '../../../context/RuntimeContext';
import {resolveMediaUrl} from '../../../utils/urls';
import {ReaderContext} from '../ReaderContext';
import MediaFigure from './MediaFigure';

const ArticlePhoto = ({url, caption}) => {
  const {t} = useTranslation();
  const {apiUrl} = useConfig();
  const navigation = useNavigation();
  const {photos} = useContext(ReaderContext);
  const [status, setStatus] = useState('pending');

  const openPhotoViewer = () =>
    navigation.navigate(ROUTES.photoViewer, {
      photos,
      initialIndex: photos.findIndex(
        photo => photo.url === url && photo.caption === caption,
      ),
    });

  return (
    <MediaFigure
      kind="photo"
      status={status}
      caption={caption}
      onRetry={() => setStatus('pending')}>
      <Touchable
        aria-label={`${t('media.enlargePhoto')} ${caption}`.trim()}
        onPress={openPhotoViewer}
        style={StyleSheet.absoluteFill}>
        <Image
          testID="article-photo"
          source={{uri: resolveMediaUrl(apiUrl, url)}}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    </MediaFigure>
  );
};

export default ArticlePhoto;
