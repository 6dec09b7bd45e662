import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

/** `createStyles(colors)` is a module-level function that returns a StyleSheet. */
export const useThemedStyles = createStyles => {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [colors, createStyles]);
};
