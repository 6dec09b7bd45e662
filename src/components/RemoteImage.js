import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {MOTION} from '../constants/tokens';
import {useConfig} from '../context/RuntimeContext';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {selectIsConnected} from '../store/deviceSlice';
import {resolveMediaUrl} from '../utils/urls';
import Icon from './Icon';

/** A decorative image from the API, with an icon in its place when it fails. */
const RemoteImage = ({url, style, onLoad, ...imageProps}) => {
  const styles = useThemedStyles(createStyles);
  const {apiUrl} = useConfig();
  const isConnected = useSelector(selectIsConnected);
  // A recycled list row and a restored connection each start a new attempt.
  const attemptKey = `${url} ${isConnected}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        <Icon name="image-off-outline" color="onSurfaceVariant" />
      ) : (
        <Image
          source={{uri: resolveMediaUrl(apiUrl, url)}}
          fadeDuration={MOTION.fadeMs}
          onLoad={() => {
            setFailedAttemptKey(null);
            onLoad?.();
          }}
          onError={() => setFailedAttemptKey(attemptKey)}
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
