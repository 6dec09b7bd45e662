import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER, SPACE} from '../constants/tokens';
import {useDateFormatter} from '../hooks/useDateFormatter';
import {buildArchStyle} from '../utils/buildArchStyle';
import AppText from './AppText';

/** Hidden from screen readers, because the text beside it repeats the date in full. */
const DateArch = ({time, isFilled, isSmall}) => {
  const {colors} = useTheme();
  const {formatShortMonth, formatDayOfMonth} = useDateFormatter();
  const backgroundColor = isFilled ? colors.primary : colors.primaryContainer;
  const color = isFilled ? 'onPrimary' : 'onPrimaryContainer';

  return (
    <View
      aria-hidden
      style={[styles.arch, isSmall && styles.smallArch, {backgroundColor}]}>
      <AppText variant="labelSmall" color={color} allowFontScaling={false}>
        {formatShortMonth(time)}
      </AppText>
      <AppText
        variant={isSmall ? 'headlineMedium' : 'displaySmall'}
        color={color}
        allowFontScaling={false}>
        {formatDayOfMonth(time)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  arch: {
    ...buildArchStyle(68, 84, CORNER.md),
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACE.sm,
  },
  smallArch: {...buildArchStyle(52, 64, CORNER.sm), paddingBottom: SPACE.xs},
});

export default DateArch;
