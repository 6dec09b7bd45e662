import {useEffect, useId, useLayoutEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useCard} from './CardContext';

const LOAD_TIMEOUT_MS = 15_000;

/**
 * Fills its parent, and shows `fallback` when `source` fails or times out.
 * It makes one attempt, so a new `source` needs a new `key`.
 */
const CardImage = ({source, resizeMode = 'cover', fallback}) => {
  const {onImageStatus} = useCard();
  const imageId = useId();
  const [status, setStatus] = useState('loading');

  useLayoutEffect(() => {
    onImageStatus?.(imageId, status);
  }, [onImageStatus, imageId, status]);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') {
    return <View style={[styles.image, styles.fallback]}>{fallback}</View>;
  }
  return (
    <Image
      testID="card-image"
      source={source}
      resizeMode={resizeMode}
      // A capture during Android's fade-in would be translucent.
      fadeDuration={0}
      onLoad={() => setStatus('loaded')}
      onError={() => setStatus('failed')}
      style={styles.image}
    />
  );
};

const styles = StyleSheet.create({
  image: {width: '100%', height: '100%'},
  fallback: {alignItems: 'center', justifyContent: 'center'},
});

export default CardImage;
