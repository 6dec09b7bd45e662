import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArticleRow from '../../components/article/ArticleRow';
import Chip from '../../components/Chip';
import ContentList from '../../components/list/ContentList';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import SearchField from '../../components/SearchField';
import {SPACE} from '../../constants/tokens';
import {usePrefetchedArticles} from '../../hooks/usePrefetchedArticles';
import {useSearch} from '../../hooks/useSearch';
import ContinueReading from './components/ContinueReading';
import LeadCard from './components/LeadCard';
import NewsEmptyState from './components/NewsEmptyState';
import NewsSkeleton from './components/NewsSkeleton';
import {useNewsList} from './useNewsList';

const PREFETCH_COUNT = 5;

const NewsScreen = () => {
  const {t} = useTranslation();
  const search = useSearch();
  const [isSavedOnly, setIsSavedOnly] = useState(false);
  const list = useNewsList({searchQuery: search.query, isSavedOnly});

  const isUnfiltered = !isSavedOnly && !search.query;
  usePrefetchedArticles(
    isUnfiltered ? list.items.slice(0, PREFETCH_COUNT) : [],
    {isOffline: list.isOffline},
  );

  const hasLeadCard = isUnfiltered && !list.isOffline;
  const getItemType = (item, index) =>
    hasLeadCard && index === 0 && item.coverUrl ? 'lead' : 'row';

  const continueReading = isUnfiltered && (
    <ContinueReading isOffline={list.isOffline} />
  );

  const renderItem = ({item, index}) =>
    getItemType(item, index) === 'lead' ? (
      <>
        <LeadCard newsletter={item} />
        {continueReading}
      </>
    ) : (
      <>
        {index === 0 && continueReading}
        <ArticleRow newsletter={item} isOffline={list.isOffline} />
      </>
    );

  return (
    <>
      <ListOfflineBanner list={list} message={t('news.offline')} />
      <View style={styles.filters}>
        <SearchField
          label={t('news.search')}
          search={search}
          style={styles.searchField}
        />
        <Chip
          label={t('news.saved')}
          icon={isSavedOnly ? 'bookmark' : 'bookmark-outline'}
          isSelected={isSavedOnly}
          onPress={() => setIsSavedOnly(!isSavedOnly)}
          style={styles.savedChip}
        />
      </View>
      <ContentList
        list={list}
        renderItem={renderItem}
        getItemType={getItemType}
        ItemSeparatorComponent={null}
        skeleton={<NewsSkeleton hasLeadCard={hasLeadCard} />}
        emptyState={
          <NewsEmptyState
            list={list}
            search={search}
            isSavedOnly={isSavedOnly}
            onShowAll={() => setIsSavedOnly(false)}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  searchField: {flex: 1},
  savedChip: {height: 44},
});

export default NewsScreen;
