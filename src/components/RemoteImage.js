import {Image, StyleSheet, View} from 'react-native';
import {MOTION} from '../constants/tokens';
import {useConfig} from '../context/RuntimeContext';
import {useMediaFailure} from '../hooks/useMediaFailure';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {resolveMediaUrl} from '../utils/urls';
import Icon from './Icon';

/** A decorative image from the API, with an icon in its place when it fails. */
const RemoteImage = ({url, style, ...imageProps}) => {
  const styles = useThemedStyles(createStyles);
  const {apiUrl} = useConfig();
  const {hasFailed, recordFailure} = useMediaFailure(url);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {hasFailed ? (
        <Icon name="image-off-outline" color="onSurfaceVariant" />
      ) : (
        <Image
          source={{uri: resolveMediaUrl(apiUrl, url)}}
          fadeDuration={MOTION.fadeMs}
          onError={recordFailure}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
  });

export default RemoteImage;
