import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import EmptyListState from '../../../components/list/EmptyListState';
import EmptySearchState from '../../../components/list/EmptySearchState';

const NewsEmptyState = ({list, filters}) => {
  const {t} = useTranslation();
  const {search, isSavedOnly, selectedTopic, removeFilters} = filters;
  const topic = selectedTopic?.topic;
  const topicTitle = topic && t('search.noResultsTitle', {query: topic});
  const showAllAction = {label: t('news.showAll'), onPress: removeFilters};

  if (search.query) {
    return (
      <EmptySearchState
        search={search}
        isOffline={list.isOffline}
        filterNames={[isSavedOnly && t('news.saved'), topic].filter(Boolean)}
        onRemoveFilters={removeFilters}
      />
    );
  }
  if (isSavedOnly) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={topicTitle ?? t('news.nothingSavedTitle')}
        text={t('news.nothingSavedText')}
        action={showAllAction}
      />
    );
  }
  if (topic) {
    return (
      <EmptyState
        icon="newspaper-variant-outline"
        title={topicTitle}
        text={list.isOffline ? t('search.offlineText') : t('news.emptyText')}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyListState
      list={list}
      icon="newspaper-variant-outline"
      title={t('news.emptyTitle')}
      text={t('news.emptyText')}
    />
  );
};

export default NewsEmptyState;
