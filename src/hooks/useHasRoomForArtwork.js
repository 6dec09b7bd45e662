import {useWindowDimensions} from 'react-native';
import {useKeyboardHeight} from '../feedback/useKeyboardHeight';

// The bars and filters around a tab's list.
const SURROUNDING_HEIGHT = 290;

/** Whether an empty state of `stateHeight`, with its artwork, keeps its button in view. */
export const useHasRoomForArtwork = stateHeight => {
  const {height, fontScale} = useWindowDimensions();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    !isKeyboardOpen && height - SURROUNDING_HEIGHT >= stateHeight * fontScale
  );
};
