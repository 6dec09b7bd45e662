import debounce from 'lodash-es/debounce';
import {useEffect, useMemo, useState} from 'react';
import {SEARCH_MAX_LENGTH} from '../constants/api';
import {countCharacters, isSearchable} from '../utils/search';

const DEBOUNCE_DELAY_MS = 300;

/**
 * The state of a SearchField. `query` is `text` after a debounce,
 * and is empty while `text` is too short to search.
 */
export const useSearch = () => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useMemo(
    () => debounce(setQuery, DEBOUNCE_DELAY_MS),
    [],
  );
  const trimmedText = text.trim();
  const isTooLong = countCharacters(trimmedText) > SEARCH_MAX_LENGTH;

  useEffect(() => {
    if (!isSearchable(trimmedText)) {
      setQuery('');
    } else if (!isTooLong) {
      scheduleQuery(trimmedText);
    }
    return scheduleQuery.cancel;
  }, [trimmedText, isTooLong, scheduleQuery]);

  return {text, query, isTooLong, setText, clearText: () => setText('')};
};
