import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../hooks/useThemedStyles';

const Separator = ({style}) => {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.line, style]} />;
};

const createStyles = colors =>
  StyleSheet.create({
    line: {height: 1, backgroundColor: colors.outlineVariant},
  });

export default Separator;
