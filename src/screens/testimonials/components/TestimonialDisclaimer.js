import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const TestimonialDisclaimer = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.banner}>
      <Icon name="information-outline" size={18} color="onSurfaceVariant" />
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
        {t('testimonials.disclaimer')}
      </AppText>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderRadius: CORNER.md,
      backgroundColor: colors.surfaceVariant,
    },
    text: {flex: 1},
  });

export default TestimonialDisclaimer;
