import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/tokens';
import AppText from './AppText';
import MenuGroup from './MenuGroup';
import RowBadge from './RowBadge';

const Statement = ({icon, title, text}) => (
  <View accessible style={styles.statement}>
    <RowBadge name={icon} />
    <View style={styles.texts}>
      <AppText variant="titleMedium">{title}</AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {text}
      </AppText>
    </View>
  </View>
);

const HealthDisclaimer = ({title}) => {
  const {t} = useTranslation();
  return (
    <MenuGroup title={title}>
      <Statement
        icon="book-open-page-variant-outline"
        title={t('disclaimer.informationTitle')}
        text={t('disclaimer.informationText')}
      />
      <Statement
        icon="comment-quote-outline"
        title={t('disclaimer.experienceTitle')}
        text={t('disclaimer.experienceText')}
      />
      <Statement
        icon="stethoscope"
        title={t('disclaimer.professionalTitle')}
        text={t('disclaimer.professionalText')}
      />
    </MenuGroup>
  );
};

const styles = StyleSheet.create({
  statement: {flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg},
  texts: {flex: 1, gap: 2},
});

export default HealthDisclaimer;
