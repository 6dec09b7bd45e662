import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import RoundButton from '../../../components/RoundButton';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {selectThemeName} from '../../../store/settingsSlice';

/** Holds an inline time picker, and calls `onChange` only on confirmation. */
const TimeSheet = ({label, time, onChange, onDismiss}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {TimePicker} = useAdapters();
  const insets = useSafeAreaInsets();
  const themeName = useSelector(selectThemeName);
  const [draftTime, setDraftTime] = useState(time);

  return (
    <Modal
      aria-label={label}
      transparent
      animationType="fade"
      onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.flexible}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, {paddingBottom: insets.bottom + SPACE.lg}]}>
          <View style={styles.header}>
            <View style={styles.flexible}>
              <AppText variant="labelSmall" color="onSurfaceVariant">
                {t('notifications.quietHours')}
              </AppText>
              <AppText role="heading" variant="headlineSmall">
                {label}
              </AppText>
            </View>
            <RoundButton
              label={t('common.cancel')}
              icon="close"
              onPress={onDismiss}
            />
          </View>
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
          />
        </View>
      </View>
    </Modal>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    backdrop: {flex: 1, backgroundColor: colors.backdrop},
    sheet: {
      gap: SPACE.sm,
      padding: SPACE.xl,
      borderTopLeftRadius: CORNER.xl,
      borderTopRightRadius: CORNER.xl,
      backgroundColor: colors.elevation.level2,
    },
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
    picker: {alignItems: 'center'},
    flexible: {flex: 1},
  });

export default TimeSheet;
