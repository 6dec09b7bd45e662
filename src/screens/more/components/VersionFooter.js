import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppText from '../../../components/AppText';
import LeafMark from '../../../components/LeafMark';
import {BRAND_NAME} from '../../../constants/brand';
import {SPACE} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';

const VersionFooter = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {deviceInfo} = useAdapters();
  return (
    <View style={styles.footer}>
      <LeafMark size={18} fill={colors.primary} />
      <AppText variant="titleLarge">{BRAND_NAME}</AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('more.version', {version: deviceInfo.getAppVersion()})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
});

export default VersionFooter;
