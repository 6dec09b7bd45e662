import {useTranslation} from 'react-i18next';
import EmptyState from '../EmptyState';

/** `search` comes from useSearch, and `filterNames` are the filters that narrow it. */
const EmptySearchState = ({
  search,
  isOffline = false,
  filterNames = [],
  onRemoveFilters,
}) => {
  const {t} = useTranslation();
  const isFiltered = filterNames.length > 0;
  const limitations = [
    isOffline && t('search.offlineText'),
    isFiltered && t('search.filterText', {filter: filterNames.join(', ')}),
  ].filter(Boolean);

  return (
    <EmptyState
      icon="magnify"
      title={t('search.noResultsTitle', {query: search.query})}
      text={limitations.join('\n') || t('search.noResultsText')}
      action={
        isFiltered
          ? {label: t('search.removeFilter'), onPress: onRemoveFilters}
          : {label: t('search.clear'), onPress: search.clearText}
      }
    />
  );
};

export default EmptySearchState;
