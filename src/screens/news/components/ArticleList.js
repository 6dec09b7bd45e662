import ArticleRow from '../../../components/article/ArticleRow';
import ContentList from '../../../components/list/ContentList';
import {usePrefetchedArticles} from '../../../hooks/usePrefetchedArticles';
import ContinueReading from './ContinueReading';
import LeadCard from './LeadCard';
import NewsEmptyState from './NewsEmptyState';
import NewsSkeleton from './NewsSkeleton';

const PREFETCH_COUNT = 5;

const ArticleList = ({list, filters}) => {
  const {items, isOffline} = list;
  const isFeed = !filters.isSavedOnly && !filters.search.query;
  usePrefetchedArticles(isFeed ? items.slice(0, PREFETCH_COUNT) : [], {
    isOffline,
  });

  const allowsLeadCard = isFeed && !isOffline;
  const leadItem = allowsLeadCard && items[0]?.coverUrl ? items[0] : null;
  const continueReading =
    isFeed && !filters.selectedTopic && items.length > 0 ? (
      <ContinueReading isOffline={isOffline} />
    ) : null;

  const renderItem = ({item}) =>
    item === leadItem ? (
      <>
        <LeadCard newsletter={item} />
        {continueReading}
      </>
    ) : (
      <ArticleRow newsletter={item} isOffline={isOffline} />
    );

  return (
    <ContentList
      list={list}
      renderItem={renderItem}
      getItemType={item => (item === leadItem ? 'lead' : 'row')}
      ListHeaderComponent={leadItem ? null : continueReading}
      ItemSeparatorComponent={null}
      skeleton={<NewsSkeleton hasLeadCard={allowsLeadCard} />}
      emptyState={<NewsEmptyState list={list} filters={filters} />}
    />
  );
};

export default ArticleList;
