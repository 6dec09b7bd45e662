import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {quoteText} from '../../../../utils/quoteText';

/** `phrases` are the parts of the message that match a claim term. */
const ClaimWarning = ({phrases}) => {
  const {t, i18n} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const title = t('studio.message.claimTitle', {
    words: quoteText([...new Set(phrases)].join(' … '), i18n.language),
  });
  useAnnouncement(title);

  return (
    <View style={styles.warning}>
      <Icon name="alert-outline" size={18} color="tertiary" />
      <View style={styles.texts}>
        <AppText role="alert" variant="labelMedium" color="onTertiaryContainer">
          {title}
        </AppText>
        <AppText variant="bodyMedium" color="onTertiaryContainer">
          {t('studio.message.claimText')}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    warning: {
      flexDirection: 'row',
      gap: 10,
      padding: SPACE.md,
      borderRadius: CORNER.md,
      backgroundColor: colors.tertiaryContainer,
    },
    texts: {flex: 1, gap: 2},
  });

export default ClaimWarning;
