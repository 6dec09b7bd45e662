import {useState} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {selectUses24HourClock} from '../../../store/deviceSlice';
import TimeSheet from './TimeSheet';

// A date on which no time zone skips an hour.
const REFERENCE_DATE = '2020-01-01';

// Two fields stack when their row is narrower than twice this, times the font scale.
const MIN_WIDTH_24_HOUR = 120;
const MIN_WIDTH_12_HOUR = 156;

/** `time` and the argument of `onChange` have the form "HH:mm". */
const TimeField = ({label, time, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const {TimePicker} = useAdapters();
  const {fontScale} = useWindowDimensions();
  const {formatTime} = useDateFormatter();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const [isOpen, setIsOpen] = useState(false);
  const formattedTime = formatTime(`${REFERENCE_DATE}T${time}`);
  const minWidth = uses24HourClock ? MIN_WIDTH_24_HOUR : MIN_WIDTH_12_HOUR;
  // Android's picker is a dialog. The wheels of iOS need a sheet around them.
  const TimeDialog = Platform.OS === 'android' ? TimePicker : TimeSheet;

  const handleChange = newTime => {
    setIsOpen(false);
    onChange(newTime);
  };

  return (
    <View style={[styles.container, {flexBasis: minWidth * fontScale}]}>
      <Touchable
        aria-label={`${label} ${formattedTime}`}
        hitSlop={0}
        onPress={() => setIsOpen(true)}
        style={styles.field}>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {label}
        </AppText>
        <View style={styles.valueRow}>
          <AppText variant="headlineMedium">{formattedTime}</AppText>
          <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
        </View>
      </Touchable>
      {isOpen && (
        <TimeDialog
          label={label}
          time={time}
          uses24HourClock={uses24HourClock}
          onChange={handleChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {flexGrow: 1, flexShrink: 1},
    field: {
      paddingVertical: SPACE.md,
      paddingHorizontal: SPACE.lg,
      borderRadius: CORNER.md,
      backgroundColor: colors.surfaceVariant,
    },
    valueRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  });

export default TimeField;
