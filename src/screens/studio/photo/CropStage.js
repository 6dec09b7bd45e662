import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {CARD_PALETTES} from '../card/cardTokens';
import {getPhotoBounds, MAX_ZOOM} from '../card/photoGeometry';
import FrameMask from './FrameMask';

const MOVE_STEP = 24;

const CHANGES_BY_ACTION_NAME = {
  moveUp: {changeY: -MOVE_STEP},
  moveDown: {changeY: MOVE_STEP},
  moveLeft: {changeX: -MOVE_STEP},
  moveRight: {changeX: MOVE_STEP},
};

// Android decodes a local file at its layout size, so the layout is that of MAX_ZOOM.
const buildPhotoStyle = (crop, frame) => {
  const {left, top} = getPhotoBounds(crop, frame);
  const {width, height} = getPhotoBounds({...crop, zoom: MAX_ZOOM}, frame);
  return {
    width,
    height,
    transform: [
      {translateX: frame.left + left},
      {translateY: frame.top + top},
      {scale: crop.zoom / MAX_ZOOM},
    ],
  };
};

/** The photo at `uri` below `frame`, to be dragged and pinched. */
const CropStage = ({uri, crop, frame, onMove, onZoom, onError}) => {
  const {t} = useTranslation();
  const gesture = useSimultaneousGestures(
    usePanGesture({
      testID: 'photo-pan',
      averageTouches: true,
      onUpdate: onMove,
    }),
    usePinchGesture({
      testID: 'photo-pinch',
      onUpdate: ({scaleChange}) => onZoom(zoom => zoom * scaleChange),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('studio.photo.current')}
        accessibilityActions={[
          {name: 'moveUp', label: t('studio.photo.moveUp')},
          {name: 'moveDown', label: t('studio.photo.moveDown')},
          {name: 'moveLeft', label: t('studio.photo.moveLeft')},
          {name: 'moveRight', label: t('studio.photo.moveRight')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(CHANGES_BY_ACTION_NAME[nativeEvent.actionName])
        }
        style={[styles.stage, {height: frame.height + 2 * frame.top}]}>
        <Image
          source={{uri}}
          onError={onError}
          style={[styles.photo, buildPhotoStyle(crop, frame)]}
        />
        <FrameMask {...frame} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  stage: {overflow: 'hidden', backgroundColor: CARD_PALETTES.dark.background},
  photo: {position: 'absolute', transformOrigin: 'top left'},
});

export default CropStage;
