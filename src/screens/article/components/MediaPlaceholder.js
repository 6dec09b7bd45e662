import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {selectIsConnected} from '../../../store/deviceSlice';

const CONTENT_BY_KIND = {
  photo: {
    icon: 'image-off-outline',
    offlineKey: 'media.photoOffline',
    failedKey: 'media.photoFailed',
  },
  video: {
    icon: 'video-off-outline',
    offlineKey: 'media.videoOffline',
    failedKey: 'media.videoFailed',
  },
};

/** Stands in for media that needs the server or, with `onRetry`, failed to load. */
const MediaPlaceholder = ({kind, onRetry}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {icon, offlineKey, failedKey} = CONTENT_BY_KIND[kind];
  const offlineText = useSelector(selectIsConnected)
    ? t('errors.unreachable')
    : t(offlineKey);
  const Container = onRetry ? Touchable : View;

  return (
    <Container onPress={onRetry} style={styles.placeholder}>
      <Icon name={icon} size={24} color="onSurfaceVariant" />
      <AppText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.text}>
        {onRetry ? t(failedKey) : offlineText}
      </AppText>
    </Container>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: 144,
      padding: SPACE.lg,
      borderRadius: CORNER.lg,
      backgroundColor: colors.surfaceVariant,
    },
    text: {textAlign: 'center'},
  });

export default MediaPlaceholder;
