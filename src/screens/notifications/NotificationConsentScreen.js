import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import AccentHeadline from '../../components/AccentHeadline';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {SPACE} from '../../constants/tokens';
import {consentChanged} from '../../store/notifications/notificationsSlice';
import {requestOsPermission} from '../../store/notifications/notificationThunks';
import ConsentArtwork from './components/ConsentArtwork';

const NotificationConsentScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  const handleAccept = async () => {
    setIsPromptOpen(true);
    await dispatch(requestOsPermission());
    dispatch(consentChanged(true));
  };

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <ConsentArtwork />
        <View style={styles.texts}>
          <AccentHeadline
            i18nKey="notifications.consent.title"
            variant="displaySmall"
            style={styles.centered}
          />
          <AppText color="onSurfaceVariant" style={styles.centered}>
            {t('notifications.consent.text')}
          </AppText>
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('notifications.consent.accept')}
          icon="bell-outline"
          isBusy={isPromptOpen}
          onPress={handleAccept}
        />
        <Button
          label={t('notifications.consent.decline')}
          variant="text"
          disabled={isPromptOpen}
          onPress={() => dispatch(consentChanged(false))}
        />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.xl,
  },
  texts: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.lg,
  },
  centered: {textAlign: 'center'},
  actions: {gap: SPACE.xs, paddingHorizontal: SPACE.xl},
});

export default NotificationConsentScreen;
