import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {readBodySearchTexts} from '../../store/articles/downloadThunks';
import {filterBySearchQuery, normalizeSearchText} from '../../utils/search';

/**
 * Returns a function that filters newsletter summaries by `query`, in their title,
 * their excerpt and, for `downloads`, their body.
 */
export const useLocalArticleSearch = (query, downloads) => {
  const dispatch = useDispatch();
  const [bodyTextsById, setBodyTextsById] = useState({});
  const isSearching = query !== '';

  useEffect(() => {
    if (isSearching) {
      dispatch(readBodySearchTexts(downloads)).then(setBodyTextsById);
    }
  }, [dispatch, isSearching, downloads]);

  return useCallback(
    summaries =>
      filterBySearchQuery(summaries, query, ({id, title, excerpt}) =>
        [normalizeSearchText(`${title} ${excerpt}`), bodyTextsById[id]].join(
          ' ',
        ),
      ),
    [query, bodyTextsById],
  );
};
