import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {selectLanguage} from '../../store/settingsSlice';
import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

export const useAdviceList = searchQuery => {
  const lang = useSelector(selectLanguage);

  const filterCachedItems = useCallback(
    entries =>
      filterBySearchQuery(entries, searchQuery, ({question, answer}) =>
        normalizeSearchText(`${question} ${answer}`),
      ),
    [searchQuery],
  );
  const list = useContentList(
    {resource: 'advice', lang, q: searchQuery || undefined},
    {filterCachedItems},
  );

  // A new key would remount the search field, which is in the list's header.
  return {...list, key: lang};
};
