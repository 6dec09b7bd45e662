import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CORNER, SPACE} from '../../constants/tokens';
import {useArticleLink} from '../../hooks/useArticleLink';
import {useDownload} from '../../hooks/useDownload';
import {
  selectIsSaved,
  selectIsWithdrawn,
} from '../../store/articles/savedSlice';
import AppText from '../AppText';
import Icon from '../Icon';
import RemoteImage from '../RemoteImage';
import Separator from '../Separator';
import Touchable from '../Touchable';
import ArticleMeta from './ArticleMeta';

export const THUMBNAIL_SIZE = 88;

const getStatus = ({isWithdrawn, isOffline, download}) => {
  if (isWithdrawn) {
    return 'withdrawn';
  }
  if (isOffline) {
    return download ? 'downloaded' : 'unavailable';
  }
  return 'online';
};

const StatusLine = ({icon, color, text}) => (
  <View style={styles.statusLine}>
    <Icon name={icon} size={14} color={color} />
    <AppText variant="bodySmall" color={color}>
      {text}
    </AppText>
  </View>
);

/** @param {{newsletter: import('../../services/api/types').NewsletterSummary}} props */
const ArticleRow = ({newsletter, isOffline}) => {
  const {id, title, excerpt, thumbnailUrl} = newsletter;
  const {t} = useTranslation();
  const linkProps = useArticleLink(newsletter);
  const isSaved = useSelector(state => selectIsSaved(state, id));
  const isWithdrawn = useSelector(state => selectIsWithdrawn(state, id));
  const download = useDownload(id);
  const status = getStatus({isWithdrawn, isOffline, download});
  const isReadable = status === 'online' || status === 'downloaded';

  return (
    <>
      <Touchable hitSlop={0} {...linkProps} style={styles.row}>
        <View style={styles.texts}>
          <ArticleMeta
            newsletter={newsletter}
            hasBookmark={isSaved}
            isReadable={isReadable}
          />
          <AppText
            variant="titleLarge"
            color={isReadable ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={3}>
            {title}
          </AppText>
          {status === 'online' && (
            <AppText
              variant="bodyMedium"
              color="onSurfaceVariant"
              numberOfLines={1}>
              {excerpt}
            </AppText>
          )}
          {status === 'downloaded' && (
            <StatusLine
              icon="check-circle"
              color="secondary"
              text={t('news.downloaded')}
            />
          )}
          {status === 'withdrawn' && (
            <StatusLine
              icon="newspaper-remove"
              color="tertiary"
              text={t('article.withdrawnTitle')}
            />
          )}
        </View>
        {isReadable && thumbnailUrl && (
          <RemoteImage url={thumbnailUrl} style={styles.thumbnail} />
        )}
        {status === 'unavailable' && (
          <View
            role="img"
            aria-label={t('news.notDownloaded')}
            style={styles.offlineIcon}>
            <Icon name="cloud-off-outline" size={18} color="outline" />
          </View>
        )}
      </Touchable>
      <Separator />
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.lg,
    minHeight: 72,
    paddingVertical: SPACE.md,
  },
  texts: {flex: 1, gap: SPACE.xs},
  statusLine: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CORNER.md,
  },
  offlineIcon: {alignSelf: 'center'},
});

export default memo(ArticleRow);
