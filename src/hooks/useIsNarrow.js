import {useWindowDimensions} from 'react-native';

/** Whether the window is narrower than content that needs `minWidth` at font scale 1. */
export const useIsNarrow = minWidth => {
  const {width, fontScale} = useWindowDimensions();
  return width < minWidth * fontScale;
};
