import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {parseWebUrl} from '../parseWebUrl';
import LoadProgress from './LoadProgress';

const BarButton = ({label, icon, isDisabled = false, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={0}
      onPress={onPress}
      style={styles.button}>
      <Icon
        name={icon}
        size={22}
        color={isDisabled ? 'onSurfaceDisabled' : 'onSurface'}
      />
    </Touchable>
  );
};

const HostLabel = ({url}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {protocol, hostname: host} = parseWebUrl(url);
  const isSecure = protocol === 'https:';

  return (
    <View
      accessible
      aria-label={
        isSecure ? t('web.secureHost', {host}) : t('web.insecureHost', {host})
      }
      style={styles.host}>
      <Icon
        name={isSecure ? 'lock-outline' : 'lock-open-variant-outline'}
        size={14}
        color="onSurfaceVariant"
      />
      {/* The end of a host name identifies its owner, so the start is truncated. */}
      <AppText
        variant="bodyMedium"
        color="onSurfaceVariant"
        numberOfLines={1}
        ellipsizeMode="head"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.hostText}>
        {host}
      </AppText>
    </View>
  );
};

const WebBar = ({url, progress, canGoBack, onBack, onReload}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.bar}>
      <BarButton
        label={t('web.previousPage')}
        icon="chevron-left"
        isDisabled={!canGoBack}
        onPress={onBack}
      />
      <HostLabel url={url} />
      <BarButton label={t('web.reload')} icon="refresh" onPress={onReload} />
      {progress < 1 && <LoadProgress progress={progress} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    button: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      paddingBottom: SPACE.sm,
    },
    host: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: 32,
      marginBottom: SPACE.sm,
      paddingHorizontal: SPACE.md,
      borderRadius: CORNER.pill,
      backgroundColor: colors.surfaceVariant,
    },
    hostText: {flexShrink: 1},
  });

export default WebBar;
