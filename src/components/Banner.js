import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BAR_MAX_FONT_SCALE, CORNER, SPACE} from '../constants/tokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useThemedStyles} from '../hooks/useThemedStyles';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Touchable from './Touchable';

/** A warning that leaves the screen's content usable. */
const Banner = ({icon, title, message, onRetry, style}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(`${title}. ${message}`);

  return (
    <FadeIn style={[styles.banner, style]}>
      <Icon name={icon} size={18} color="tertiary" />
      <AppText
        role="alert"
        variant="bodyMedium"
        color="onTertiaryContainer"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.message}>
        <AppText variant="labelMedium" color="onTertiaryContainer">
          {title}
        </AppText>
        {` · ${message}`}
      </AppText>
      {onRetry && (
        <Touchable onPress={onRetry} style={styles.retryButton}>
          <AppText
            variant="labelMedium"
            color="tertiary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </FadeIn>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      minHeight: 44,
      marginHorizontal: SPACE.lg,
      marginBottom: SPACE.md,
      paddingHorizontal: SPACE.md,
      borderRadius: CORNER.md,
      backgroundColor: colors.tertiaryContainer,
    },
    message: {flex: 1, paddingVertical: SPACE.sm},
    retryButton: {minWidth: 36, minHeight: 44, justifyContent: 'center'},
  });

export default Banner;
