import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/tokens';
import AppText from '../AppText';
import RowBadge from '../RowBadge';

/** Offline, a translation may exist without the app's knowledge, so there is no explanation. */
const EnglishSectionHeading = ({isAtTop, isOffline}) => {
  const {t} = useTranslation();
  return (
    <View style={[styles.heading, isAtTop && styles.atTop]}>
      <RowBadge name="translate" />
      <View style={styles.texts}>
        <AppText role="heading" variant="headlineSmall">
          {t('lists.englishTitle')}
        </AppText>
        {!isOffline && (
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t('lists.englishText')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  atTop: {paddingTop: SPACE.xs},
  texts: {flex: 1},
});

export default EnglishSectionHeading;
