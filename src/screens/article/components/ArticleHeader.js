import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import LeafDivider from '../../../components/LeafDivider';
import {READER_TYPE, SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {selectFontSize} from '../../../store/settingsSlice';
import MediaPlaceholder from './MediaPlaceholder';

const ArticleHeader = ({summary, readingMinutes, hasCoverPlaceholder}) => {
  const {t} = useTranslation();
  const {formatFullDate} = useDateFormatter();
  const fontSize = useSelector(selectFontSize);

  return (
    <View style={styles.header}>
      <View style={styles.meta}>
        {summary.topic !== '' && (
          <AppText variant="labelSmall" color="primary">
            {summary.topic}
          </AppText>
        )}
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {formatFullDate(summary.publishedAt)}
          {readingMinutes > 0 &&
            ` · ${t('article.readingTime', {minutes: readingMinutes})}`}
        </AppText>
      </View>
      <AppText role="heading" variant="headlineLarge">
        {summary.title}
      </AppText>
      {summary.excerpt !== '' && (
        <AppText
          color="onSurfaceVariant"
          style={[READER_TYPE[fontSize].body, styles.excerpt]}>
          {summary.excerpt}
        </AppText>
      )}
      {hasCoverPlaceholder ? (
        <MediaPlaceholder kind="photo" />
      ) : (
        <LeafDivider />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
  },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  excerpt: {fontStyle: 'italic'},
});

export default ArticleHeader;
