import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import RoundButton from '../../../components/RoundButton';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {MAX_ZOOM} from '../card/photoGeometry';

const ZOOM_STEP = 0.25;
const TRACK_WIDTH = 168;
const THUMB_SIZE = 20;
const THUMB_RANGE = TRACK_WIDTH - THUMB_SIZE;

/** A slider between two buttons. `onZoom` takes a function of the current zoom. */
const ZoomControl = ({zoom, onZoom}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const thumbLeft = (THUMB_RANGE * (zoom - 1)) / (MAX_ZOOM - 1);

  const zoomIn = () => onZoom(value => value + ZOOM_STEP);
  const zoomOut = () => onZoom(value => value - ZOOM_STEP);
  const followTouch = ({nativeEvent: {locationX}}) =>
    onZoom(
      () => 1 + ((MAX_ZOOM - 1) * (locationX - THUMB_SIZE / 2)) / THUMB_RANGE,
    );

  return (
    <View style={styles.control}>
      <RoundButton
        label={t('studio.photo.zoomOut')}
        icon="magnify-minus-outline"
        onPress={zoomOut}
        style={styles.button}
      />
      <View
        accessible
        role="slider"
        aria-label={t('studio.photo.zoom')}
        aria-valuemin={100}
        aria-valuemax={MAX_ZOOM * 100}
        aria-valuenow={Math.round(zoom * 100)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          nativeEvent.actionName === 'increment' ? zoomIn() : zoomOut()
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        style={styles.slider}>
        <View style={styles.track} />
        <View
          style={[
            styles.track,
            styles.fill,
            {width: thumbLeft + THUMB_SIZE / 2},
          ]}
        />
        <View style={[styles.thumb, {left: thumbLeft}]} />
      </View>
      <RoundButton
        label={t('studio.photo.zoomIn')}
        icon="magnify-plus-outline"
        onPress={zoomIn}
        style={styles.button}
      />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    control: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
    button: {width: 48, height: 48},
    // `locationX` is relative to the touched view, which must be the slider itself.
    slider: {
      justifyContent: 'center',
      width: TRACK_WIDTH,
      height: 48,
      pointerEvents: 'box-only',
    },
    track: {
      height: 4,
      borderRadius: CORNER.pill,
      backgroundColor: colors.outlineVariant,
    },
    fill: {position: 'absolute', backgroundColor: colors.primary},
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: CORNER.pill,
      backgroundColor: colors.primary,
    },
  });

export default ZoomControl;
