import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../AppText';
import Icon from '../Icon';
import RemoteImage from '../RemoteImage';
import Separator from '../Separator';
import Touchable from '../Touchable';
import {CORNER, SPACE} from '../../constants/tokens';
import {useArticleLink} from '../../hooks/useArticleLink';
import {selectUnexpiredDownload} from '../../store/articles/downloadsSlice';
import {selectIsSaved} from '../../store/articles/savedSlice';
import ArticleMeta from './ArticleMeta';

export const THUMBNAIL_SIZE = 88;

/** @param {{newsletter: import('../../services/api/types').NewsletterSummary}} props */
const ArticleRow = ({newsletter, isOffline}) => {
  const linkProps = useArticleLink(newsletter);
  const {t} = useTranslation();
  const isSaved = useSelector(state => selectIsSaved(state, newsletter.id));
  const download = useSelector(state =>
    selectUnexpiredDownload(state, newsletter.id, Date.now()),
  );

  return (
    <>
      <Touchable hitSlop={0} {...linkProps} style={styles.row}>
        <View style={styles.texts}>
          <ArticleMeta newsletter={newsletter} hasBookmark={isSaved} />
          <AppText variant="titleLarge" numberOfLines={3}>
            {newsletter.title}
          </AppText>
          {isOffline && download ? (
            <View style={styles.downloadStatus}>
              <Icon name="check-circle" size={14} color="secondary" />
              <AppText variant="bodySmall" color="secondary">
                {t('news.downloaded')}
              </AppText>
            </View>
          ) : (
            <AppText
              variant="bodyMedium"
              color="onSurfaceVariant"
              numberOfLines={1}>
              {newsletter.excerpt}
            </AppText>
          )}
        </View>
        {newsletter.thumbnailUrl && (
          <RemoteImage url={newsletter.thumbnailUrl} style={styles.thumbnail} />
        )}
      </Touchable>
      <Separator />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.lg, paddingVertical: SPACE.md},
  texts: {flex: 1, gap: SPACE.xs},
  downloadStatus: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CORNER.md,
  },
});

export default memo(ArticleRow);
