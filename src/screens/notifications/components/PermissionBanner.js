import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FadeIn from '../../../components/FadeIn';
import Icon from '../../../components/Icon';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const PermissionBanner = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {notificationPermission} = useAdapters();
  useAnnouncement(t('notifications.deniedTitle'));

  return (
    <FadeIn role="alert" style={styles.banner}>
      <Icon name="bell-off-outline" size={24} color="tertiary" />
      <View style={styles.content}>
        <AppText variant="titleMedium" color="onTertiaryContainer">
          {t('notifications.deniedTitle')}
        </AppText>
        <AppText variant="bodyMedium" color="onTertiaryContainer">
          {t('notifications.deniedText')}
        </AppText>
        <Button
          label={t('notifications.openSettings')}
          variant="warning"
          isCompact
          onPress={() => notificationPermission.openSettings()}
          style={styles.button}
        />
      </View>
    </FadeIn>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    // The icon and the text line up with those of the rows below.
    banner: {
      flexDirection: 'row',
      gap: 18,
      padding: SPACE.lg,
      paddingLeft: 22,
      borderRadius: CORNER.lg,
      backgroundColor: colors.tertiaryContainer,
    },
    content: {flex: 1, gap: 2},
    button: {alignSelf: 'flex-start', marginTop: 10},
  });

export default PermissionBanner;
