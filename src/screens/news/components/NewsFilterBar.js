import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import SearchField from '../../../components/SearchField';
import {SPACE} from '../../../constants/tokens';
import TopicCover from './TopicCover';

/** Returns undefined while the number is unknown. */
const countArticles = (list, {search, selectedTopic}) => {
  if (!list.isLoading && !list.hasNextPage && !list.hasFailed) {
    return list.items.length;
  }
  return search.query ? undefined : selectedTopic.articleCount;
};

/** @param {{filters: ReturnType<typeof import('../useNewsFilters').useNewsFilters>}} props */
const NewsFilterBar = ({list, filters}) => {
  const {t} = useTranslation();
  const {isSavedOnly, selectedTopic} = filters;
  const articleCount = selectedTopic && countArticles(list, filters);

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('news.search')}
          search={filters.search}
          onFocusChange={filters.handleSearchFocusChange}
          style={styles.searchField}
        />
        <Chip
          label={t('news.saved')}
          icon={isSavedOnly ? 'bookmark' : 'bookmark-outline'}
          isSelected={isSavedOnly}
          onPress={filters.toggleSavedOnly}
          style={styles.savedChip}
        />
      </View>
      {selectedTopic && (
        <View style={styles.topicRow}>
          <Chip
            label={selectedTopic.topic}
            leading={<TopicCover url={selectedTopic.thumbnailUrl} size={28} />}
            trailingIcon="close"
            isSelected
            onPress={filters.removeTopic}
            style={styles.topicChip}
          />
          {articleCount > 0 && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('news.articleCount', {count: articleCount})}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  searchRow: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm},
  searchField: {flex: 1},
  savedChip: {height: 44},
  topicRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  topicChip: {flexShrink: 1},
});

export default NewsFilterBar;
