import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import RadioMark from '../../../../components/RadioMark';
import Touchable from '../../../../components/Touchable';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';

const EventOption = ({
  leading,
  title,
  detail,
  isSelected,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={0}
      {...touchableProps}
      style={[styles.option, isSelected && styles.selected]}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.texts}>
        <AppText variant="titleLarge">{title}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </AppText>
      </View>
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      padding: 10,
      paddingRight: 14,
      borderRadius: CORNER.lg,
      borderWidth: 2,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    leading: {alignItems: 'center', width: 52},
    texts: {flex: 1, gap: 2},
  });

export default EventOption;
