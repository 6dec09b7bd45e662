import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {FIXED_COLORS, SPACE} from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import ScreenModal from './ScreenModal';

/** Asks before a destructive action. */
const ConfirmDialog = ({
  isVisible,
  title,
  text,
  confirmLabel,
  onConfirm,
  onCancel,
}) => {
  const {t} = useTranslation();
  return (
    <ScreenModal isVisible={isVisible} onClose={onCancel}>
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Card corner="xl" style={styles.dialog}>
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{text}</AppText>
          <View style={styles.actions}>
            <Button
              label={t('common.cancel')}
              variant="tonal"
              isCompact
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant="destructive"
              isCompact
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </ScreenModal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: FIXED_COLORS.backdrop,
  },
  dialog: {gap: SPACE.sm, padding: SPACE.xl},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    marginTop: SPACE.lg,
  },
  button: {flexGrow: 1},
});

export default ConfirmDialog;
