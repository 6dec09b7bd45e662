import {useCallback, useEffect, useRef, useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {CARD_WIDTH} from '../card/cardTokens';
import StudioCard from '../card/StudioCard';

/**
 * Lays out `card` beside the screen at one physical pixel per exported pixel,
 * since Android captures at layout size. Calls `onReady` once, when every image
 * has loaded or failed. `onReady` must be memoized.
 */
const OffscreenCard = ({card, onReady}) => {
  const viewRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [statusesByImageId, setStatusesByImageId] = useState({});
  const handleImageStatus = useCallback(
    (imageId, status) =>
      // A failed image loads again after any successful request, too late for this capture.
      setStatusesByImageId(statuses =>
        statuses[imageId] === 'failed'
          ? statuses
          : {...statuses, [imageId]: status},
      ),
    [],
  );

  const imageStatuses = Object.values(statusesByImageId);
  const isReady = hasLayout && !imageStatuses.includes('loading');
  const hasMissingImages = imageStatuses.includes('failed');

  useEffect(() => {
    if (isReady) {
      onReady({view: viewRef.current, hasMissingImages});
    }
  }, [isReady, hasMissingImages, onReady]);

  return (
    <View
      ref={viewRef}
      testID="offscreen-card"
      aria-hidden
      collapsable={false}
      onLayout={() => setHasLayout(true)}
      style={styles.offscreen}>
      <StudioCard
        card={card}
        scale={1 / PixelRatio.get()}
        onImageStatus={handleImageStatus}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  offscreen: {position: 'absolute', top: 0, left: -2 * CARD_WIDTH},
});

export default OffscreenCard;
