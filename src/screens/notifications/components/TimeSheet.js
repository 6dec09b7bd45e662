import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import {SPACE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {selectThemeName} from '../../../store/settingsSlice';

/** Holds an inline time picker, and calls `onChange` only on confirmation. */
const TimeSheet = ({label, time, onChange, onDismiss}) => {
  const {t} = useTranslation();
  const {TimePicker} = useAdapters();
  const themeName = useSelector(selectThemeName);
  const [draftTime, setDraftTime] = useState(time);

  return (
    <Sheet
      isVisible
      title={label}
      subtitle={t('notifications.quietHours')}
      onClose={onDismiss}>
      <View style={styles.picker}>
        <TimePicker
          label={label}
          time={draftTime}
          themeName={themeName}
          onChange={setDraftTime}
        />
      </View>
      <Button
        label={t('notifications.confirmTime')}
        onPress={() => onChange(draftTime)}
        style={styles.button}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
  button: {marginTop: SPACE.sm, marginHorizontal: SPACE.lg},
});

export default TimeSheet;
