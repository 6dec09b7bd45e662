import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import EmptyListState from '../../../components/list/EmptyListState';
import EmptySearchState from '../../../components/list/EmptySearchState';

const TestimonialsEmptyState = ({list, search, selection}) => {
  const {t} = useTranslation();
  if (search.query) {
    return <EmptySearchState search={search} />;
  }
  if (selection.ids.length > 0) {
    return (
      <EmptyState
        icon="bottle-tonic-outline"
        title={t('testimonials.noMatchTitle')}
        text={t('testimonials.noMatchText')}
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
