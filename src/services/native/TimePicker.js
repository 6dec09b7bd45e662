import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

const TIME_FORMAT = 'HH:mm';

// The library works on dates. In UTC, no daylight-saving change skips an hour.
const buildPickerProps = ({time, onChange}) => ({
  mode: 'time',
  timeZoneName: 'UTC',
  value: moment.utc(time, TIME_FORMAT).toDate(),
  onValueChange: (event, date) =>
    onChange(moment.utc(date).format(TIME_FORMAT)),
});

/** Opens the system dialog on mount. It ends with `onChange` or `onDismiss`. */
const AndroidTimePicker = ({time, uses24HourClock, onChange, onDismiss}) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerProps({time, onChange}),
      is24Hour: uses24HourClock,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

/** Renders the system wheels in place. Each turn calls `onChange`. */
const IosTimePicker = ({time, themeName, onChange}) => (
  <DateTimePicker
    {...buildPickerProps({time, onChange})}
    display="spinner"
    themeVariant={themeName}
  />
);

/** `time` and the argument of `onChange` have the form "HH:mm". */
const TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

export default TimePicker;
