import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACE} from '../constants/tokens';
import LeafMark from './LeafMark';
import Separator from './Separator';

const LeafDivider = ({style}) => {
  const {colors} = useTheme();
  return (
    <View
      role="separator"
      testID="leaf-divider"
      style={[styles.divider, style]}>
      <Separator style={styles.line} />
      <LeafMark size={18} fill={colors.primary} />
      <Separator style={styles.line} />
    </View>
  );
};

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.sm,
  },
  line: {flex: 1},
});

export default LeafDivider;
