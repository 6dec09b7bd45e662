import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import {FIXED_COLORS, SPACE} from '../../../constants/tokens';

const DeleteAllDialog = ({isVisible, onConfirm, onCancel}) => {
  const {t} = useTranslation();
  return (
    <Modal
      visible={isVisible}
      aria-label={t('downloads.confirmTitle')}
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}>
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Card corner="xl" style={styles.dialog}>
          <AppText role="heading" variant="headlineSmall">
            {t('downloads.confirmTitle')}
          </AppText>
          <AppText color="onSurfaceVariant">
            {t('downloads.confirmText')}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={t('common.cancel')}
              variant="tonal"
              isCompact
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={t('downloads.confirm')}
              variant="destructive"
              isCompact
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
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

export default DeleteAllDialog;
