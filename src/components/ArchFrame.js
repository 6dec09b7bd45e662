import {StyleSheet, View} from 'react-native';
import {CORNER, SPACE} from '../constants/tokens';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {buildArchStyle} from '../utils/buildArchStyle';

const OUTLINE_OFFSET = 7;

/** An arch of `color` inside an outline, with `children` at its center. */
const ArchFrame = ({width, height, color, children}) => {
  const styles = useThemedStyles(createStyles);
  const outlineShape = buildArchStyle(
    width + 2 * OUTLINE_OFFSET,
    height + 2 * OUTLINE_OFFSET,
    CORNER.xl,
  );
  return (
    <View style={[styles.outline, outlineShape]}>
      <View
        style={[
          styles.arch,
          buildArchStyle(width, height, CORNER.lg),
          {backgroundColor: color},
        ]}>
        {children}
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    outline: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
    },
    arch: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      paddingTop: SPACE.sm,
    },
  });

export default ArchFrame;
