import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import EmptyListState from '../../../components/list/EmptyListState';
import EmptySearchState from '../../../components/list/EmptySearchState';

const NewsEmptyState = ({list, search, isSavedOnly, onShowAll}) => {
  const {t} = useTranslation();
  if (search.query) {
    return <EmptySearchState search={search} />;
  }
  if (isSavedOnly) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('news.nothingSavedTitle')}
        text={t('news.nothingSavedText')}
        action={{label: t('news.showAll'), onPress: onShowAll}}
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
