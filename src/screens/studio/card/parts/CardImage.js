import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useMediaFailure} from '../../../../hooks/useMediaFailure';
import {useCard, useScaledStyle} from '../CardContext';

const LOAD_TIMEOUT_MS = 15_000;

const useImageStatus = uri => {
  const {hasFailed, recordFailure} = useMediaFailure(uri);
  const [loadStatus, setLoadStatus] = useState('loading');
  const status = hasFailed ? 'failed' : loadStatus;
  const handleTimeout = useEffectEvent(recordFailure);

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    onLoad: () => setLoadStatus('loaded'),
    onError: recordFailure,
  };
};

/**
 * Fills its parent, or lies at `bounds` in it. `fallback` fills the parent when
 * `source` fails or times out. A new `source` needs a new `key`.
 */
const CardImage = ({source, bounds, resizeMode = 'cover', fallback}) => {
  const {onImageStatus} = useCard();
  const imageId = useId();
  const {status, onLoad, onError} = useImageStatus(source.uri);
  const style = useScaledStyle(
    bounds ? {position: 'absolute', ...bounds} : styles.fill,
  );

  useLayoutEffect(() => {
    onImageStatus?.(imageId, status);
    return () => onImageStatus?.(imageId, undefined);
  }, [onImageStatus, imageId, status]);

  if (status === 'failed') {
    return <View style={[styles.fill, styles.fallback]}>{fallback}</View>;
  }
  return (
    <Image
      testID="card-image"
      source={source}
      resizeMode={resizeMode}
      // A capture during Android's fade-in would be translucent.
      fadeDuration={0}
      onLoad={onLoad}
      onError={onError}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  fill: {width: '100%', height: '100%'},
  fallback: {alignItems: 'center', justifyContent: 'center'},
});

export default CardImage;
