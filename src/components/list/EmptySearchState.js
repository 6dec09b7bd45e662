import {useTranslation} from 'react-i18next';
import EmptyState from '../EmptyState';

/** `search` comes from useSearch. */
const EmptySearchState = ({search}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('search.noResultsTitle', {query: search.query})}
      text={t('search.noResultsText')}
      action={{label: t('search.clear'), onPress: search.clearText}}
    />
  );
};

export default EmptySearchState;
