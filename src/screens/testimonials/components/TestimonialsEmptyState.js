import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import EmptyListState from '../../../components/list/EmptyListState';
import EmptySearchState from '../../../components/list/EmptySearchState';
import {selectProductFinder} from '../../../store/api/productSelectors';

const TestimonialsEmptyState = ({list, search, selection}) => {
  const {t} = useTranslation();
  const findProducts = useSelector(selectProductFinder);

  if (search.query) {
    return (
      <EmptySearchState
        search={search}
        isOffline={list.isOffline}
        filterNames={findProducts(selection.ids).map(({name}) => name)}
        onRemoveFilters={selection.clearIds}
      />
    );
  }
  if (selection.ids.length > 0) {
    return (
      <EmptyState
        icon="bottle-tonic-outline"
        title={t('testimonials.noMatchTitle')}
        text={
          list.isOffline
            ? t('search.offlineText')
            : t('testimonials.noMatchText')
        }
        action={{label: t('testimonials.showAll'), onPress: selection.clearIds}}
      />
    );
  }
  return (
    <EmptyListState
      list={list}
      icon="comment-quote-outline"
      title={t('testimonials.emptyTitle')}
      text={t('testimonials.emptyText')}
    />
  );
};

export default TestimonialsEmptyState;
