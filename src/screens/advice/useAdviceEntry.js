import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isOfflineCause, useFailureCause} from '../../hooks/useFailureCause';
import {useGetAdviceEntryQuery} from '../../store/api/adviceApi';
import {
  loadCachedList,
  selectCachedItem,
  selectCachedItems,
} from '../../store/api/listCacheSlice';
import {selectLanguage} from '../../store/settingsSlice';

/** Gives the entry from the cached list at once, and the server's when it arrives. */
export const useAdviceEntry = id => {
  const dispatch = useDispatch();
  const lang = useSelector(selectLanguage);
  const {currentData, error, isFetching, refetch} = useGetAdviceEntryQuery(id);
  const failureCause = useFailureCause(error);
  const cachedEntry = useSelector(state =>
    selectCachedItem(state, 'advice', id),
  );
  const isAwaitingFile = useSelector(
    state => selectCachedItems(state, {resource: 'advice', lang}) === undefined,
  );

  useEffect(() => {
    dispatch(loadCachedList({resource: 'advice', lang}));
  }, [dispatch, lang]);

  const entry = currentData ?? cachedEntry;
  return {
    entry,
    isWithdrawn: currentData === null,
    isLoading: !entry && (isAwaitingFile || !failureCause),
    isOffline: isOfflineCause(failureCause),
    isFetching,
    refetch,
  };
};
