import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../../../components/AppText';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {buildArchStyle} from '../../../utils/buildArchStyle';

/** Hidden from screen readers, because the card repeats the date in full. */
const DateArch = ({time, isFilled}) => {
  const {colors} = useTheme();
  const {formatShortMonth} = useDateFormatter();
  const backgroundColor = isFilled ? colors.primary : colors.primaryContainer;
  const color = isFilled ? 'onPrimary' : 'onPrimaryContainer';

  return (
    <View aria-hidden style={[styles.arch, {backgroundColor}]}>
      <AppText variant="labelSmall" color={color} allowFontScaling={false}>
        {formatShortMonth(time)}
      </AppText>
      <AppText variant="displaySmall" color={color} allowFontScaling={false}>
        {new Date(time).getDate()}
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
});

export default DateArch;
