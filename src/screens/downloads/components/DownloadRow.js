import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Separator from '../../../components/Separator';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useArticleLink} from '../../../hooks/useArticleLink';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import DaysLeftRing from './DaysLeftRing';

const EXPIRY_WARNING_DAYS = 3;

/** The rows draw one card together: `isFirst` and `isLast` round its corners. */
const DownloadRow = ({download, daysLeft, isFirst, isLast, onDelete}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const linkProps = useArticleLink(download.summary);
  const date = useDateFormatter().formatDate(download.expiresAt);
  const isExpiringSoon = daysLeft <= EXPIRY_WARNING_DAYS;
  const {title} = download.summary;

  return (
    <View
      style={[
        styles.cardSection,
        isFirst && styles.cardTop,
        isLast && styles.cardBottom,
      ]}>
      <View style={styles.row}>
        <Touchable hitSlop={0} {...linkProps} style={styles.article}>
          <DaysLeftRing
            daysLeft={daysLeft}
            color={isExpiringSoon ? 'tertiary' : 'primary'}
          />
          <View style={styles.texts}>
            <AppText variant="titleLarge" numberOfLines={3}>
              {title}
            </AppText>
            <AppText
              variant="bodyMedium"
              color={isExpiringSoon ? 'tertiary' : 'onSurfaceVariant'}>
              {isExpiringSoon
                ? t('downloads.expiresSoon', {date})
                : t('downloads.until', {date})}
            </AppText>
          </View>
        </Touchable>
        <Touchable
          aria-label={t('downloads.delete', {title})}
          hitSlop={0}
          isRepeatable={false}
          onPress={onDelete}
          style={styles.deleteButton}>
          <Icon name="trash-can-outline" size={22} color="onSurfaceVariant" />
        </Touchable>
      </View>
      {!isLast && <Separator style={styles.separator} />}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    cardSection: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    cardTop: {
      borderTopWidth: 1,
      borderTopLeftRadius: CORNER.lg,
      borderTopRightRadius: CORNER.lg,
    },
    cardBottom: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: CORNER.lg,
      borderBottomRightRadius: CORNER.lg,
    },
    row: {flexDirection: 'row', alignItems: 'center'},
    article: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingLeft: SPACE.lg,
      paddingVertical: SPACE.lg,
    },
    texts: {flex: 1, gap: SPACE.xs},
    deleteButton: {padding: SPACE.lg},
    separator: {marginLeft: 80},
  });

export default DownloadRow;
