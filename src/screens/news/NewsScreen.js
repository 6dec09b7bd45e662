import {StyleSheet, View} from 'react-native';
import ArticleList from './components/ArticleList';
import NewsFilterBar from './components/NewsFilterBar';
import NewsOfflineBanner from './components/NewsOfflineBanner';
import TopicBrowser from './components/TopicBrowser';
import {useNewsFilters} from './useNewsFilters';
import {useNewsList} from './useNewsList';
import {useSavedList} from './useSavedList';
import {useTopics} from './useTopics';

const NewsScreen = () => {
  const filters = useNewsFilters();
  const {search, isSavedOnly, selectedTopic, isBrowsingTopics} = filters;
  const criteria = {searchQuery: search.query, topic: selectedTopic?.topic};
  const newsList = useNewsList(isSavedOnly ? {} : criteria);
  const savedList = useSavedList(newsList, isSavedOnly ? criteria : {});
  const list = isSavedOnly ? savedList : newsList;
  const topics = useTopics({isEnabled: isBrowsingTopics});
  const hasTopicBrowser = isBrowsingTopics && topics.length > 0;

  return (
    <>
      <NewsOfflineBanner list={list} />
      <NewsFilterBar list={list} filters={filters} />
      <View style={styles.fill}>
        <View aria-hidden={hasTopicBrowser} style={styles.fill}>
          <ArticleList list={list} filters={filters} />
        </View>
        {hasTopicBrowser && (
          <TopicBrowser
            topics={topics}
            onSelect={filters.selectTopic}
            onClose={filters.closeTopicBrowser}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default NewsScreen;
