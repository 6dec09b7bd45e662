import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CORNER, SPACE} from '../../constants/tokens';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {selectIsUnread} from '../../store/articles/openedSlice';
import AppText from '../AppText';
import Icon from '../Icon';

/** The unread dot, topic, date and bookmark above a list item's title. */
const ArticleMeta = ({newsletter, hasBookmark = false, isReadable = true}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {formatDate} = useDateFormatter();
  const hasUnreadDot = useSelector(
    state => isReadable && selectIsUnread(state, newsletter, Date.now()),
  );

  return (
    <View style={styles.meta}>
      {hasUnreadDot && (
        <View
          role="img"
          aria-label={t('news.unread')}
          style={styles.unreadDot}
        />
      )}
      {newsletter.topic !== '' && (
        <AppText
          variant="labelSmall"
          color={hasUnreadDot ? 'primary' : 'onSurfaceVariant'}>
          {newsletter.topic}
        </AppText>
      )}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {formatDate(newsletter.publishedAt)}
      </AppText>
      {hasBookmark && (
        <View role="img" aria-label={t('news.saved')}>
          <Icon name="bookmark" size={14} color="primary" />
        </View>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    meta: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.sm,
    },
    unreadDot: {
      width: 8,
      height: 8,
      borderRadius: CORNER.pill,
      backgroundColor: colors.primary,
    },
  });

export default ArticleMeta;
