import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Notice from '../../../components/Notice';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {BAR_MAX_FONT_SCALE, SPACE} from '../../../constants/tokens';
import ActionBar from '../ActionBar';
import CropStage from './CropStage';
import {useCrop} from './useCrop';
import ZoomControl from './ZoomControl';

const MAX_FRAME_WIDTH = 264;
const MAX_STAGE_HEIGHT = 400;

/** Scales the frame of a card, and centers it in a stage of `stageWidth` × `stageHeight`. */
const fitFrame = (cardFrame, stageWidth, stageHeight) => {
  const scale = Math.min(
    MAX_FRAME_WIDTH / cardFrame.width,
    (stageHeight - 2 * SPACE.lg) / cardFrame.height,
  );
  const width = cardFrame.width * scale;
  const height = cardFrame.height * scale;
  return {
    left: (stageWidth - width) / 2,
    top: (stageHeight - height) / 2,
    width,
    height,
    bottomRadius: cardFrame.bottomRadius * scale,
  };
};

/** Crops the photo at `uri` in `cardFrame`. `children` come before Done. `onError` must be memoized. */
const CropEditor = ({
  uri,
  initialCrop,
  cardFrame,
  onDone,
  onError,
  children,
}) => {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(MAX_STAGE_HEIGHT);
  const frame = fitFrame(cardFrame, width, stageHeight);
  const {crop, movePhoto, updateZoom} = useCrop({
    uri,
    initialCrop,
    frame,
    onError,
  });

  return (
    <>
      <View
        onLayout={({nativeEvent}) =>
          setStageHeight(Math.min(MAX_STAGE_HEIGHT, nativeEvent.layout.height))
        }
        style={styles.stageArea}>
        {crop ? (
          <CropStage
            uri={uri}
            crop={crop}
            frame={frame}
            onMove={movePhoto}
            onZoom={updateZoom}
            onError={onError}
          />
        ) : (
          <Skeleton>
            <SkeletonBlock height={stageHeight} borderRadius={0} />
          </Skeleton>
        )}
      </View>
      <View style={styles.controls}>
        <Notice
          icon="gesture-spread"
          text={t('studio.photo.hint')}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        />
        <ZoomControl zoom={crop?.zoom ?? 1} onZoom={updateZoom} />
      </View>
      <ActionBar
        actions={[
          {
            label: t('studio.photo.done'),
            isDisabled: !crop,
            onPress: () => onDone(crop),
          },
        ]}>
        {children}
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  stageArea: {flex: 8, justifyContent: 'center'},
  controls: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});

export default CropEditor;
