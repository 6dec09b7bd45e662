import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {clampCrop, moveCrop} from '../card/photoGeometry';

/**
 * The crop of the photo at `uri` in `frame`. Without an `initialCrop`, it is null
 * until the photo is measured.
 */
export const useCrop = ({uri, initialCrop, frame, onError}) => {
  const [storedCrop, setStoredCrop] = useState(initialCrop);
  const isMeasured = storedCrop !== null;

  useEffect(() => {
    if (!isMeasured) {
      Image.getSize(
        uri,
        (width, height) =>
          setStoredCrop({
            aspectRatio: width / height,
            zoom: 1,
            centerX: 0.5,
            centerY: 0.5,
          }),
        onError,
      );
    }
  }, [uri, isMeasured, onError]);

  const updateCrop = getNextCrop =>
    setStoredCrop(crop => crop && getNextCrop(clampCrop(crop, frame)));

  return {
    crop: storedCrop && clampCrop(storedCrop, frame),
    movePhoto: change => updateCrop(crop => moveCrop(crop, frame, change)),
    updateZoom: getNextZoom =>
      updateCrop(crop => ({...crop, zoom: getNextZoom(crop.zoom)})),
  };
};
