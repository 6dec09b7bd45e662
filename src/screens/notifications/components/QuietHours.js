import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import {SPACE} from '../../../constants/tokens';
import {
  quietHoursToggled,
  quietTimesChanged,
  selectNotificationPrefs,
} from '../../../store/notifications/notificationsSlice';
import SwitchRow from './SwitchRow';
import TimeField from './TimeField';

const QuietTimes = ({quietStart, quietEnd}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  // As the error's key, the count has each rejection announced.
  const [rejectionCount, setRejectionCount] = useState(0);

  const changeTimes = times => {
    if (times.quietStart === times.quietEnd) {
      setRejectionCount(count => count + 1);
    } else {
      setRejectionCount(0);
      dispatch(quietTimesChanged(times));
    }
  };

  return (
    <View style={styles.times}>
      {rejectionCount > 0 && (
        <Notice
          key={rejectionCount}
          severity="error"
          text={t('notifications.equalTimes')}
        />
      )}
      <View style={styles.fields}>
        <TimeField
          label={t('notifications.quietStart')}
          time={quietStart}
          onChange={time => changeTimes({quietStart: time, quietEnd})}
        />
        <TimeField
          label={t('notifications.quietEnd')}
          time={quietEnd}
          onChange={time => changeTimes({quietStart, quietEnd: time})}
        />
      </View>
    </View>
  );
};

const QuietHours = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {consent, quietEnabled, quietStart, quietEnd} = useSelector(
    selectNotificationPrefs,
  );
  return (
    <>
      <SwitchRow
        icon="weather-night"
        label={t('notifications.quietHours')}
        detail={t('notifications.quietHoursDetail')}
        isOn={quietEnabled}
        isDisabled={!consent}
        onPress={() => dispatch(quietHoursToggled())}
      />
      {consent && quietEnabled && (
        <QuietTimes quietStart={quietStart} quietEnd={quietEnd} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  times: {gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs},
  fields: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
});

export default QuietHours;
