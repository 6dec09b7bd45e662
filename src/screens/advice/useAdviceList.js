import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {selectLanguage} from '../../store/settingsSlice';

/** Loads pages until it finds `targetId`, if one is given, and lists that entry first. */
export const useAdviceList = targetId => {
  const lang = useSelector(selectLanguage);
  const list = useContentList({resource: 'advice', lang});
  const {items, hasFailed, isOffline, loadNextPage} = list;
  const target = items.find(entry => entry.id === targetId);
  const isSeekingTarget =
    Boolean(targetId) && !target && !hasFailed && !isOffline;

  useEffect(() => {
    if (isSeekingTarget) {
      loadNextPage();
    }
  }, [isSeekingTarget, loadNextPage]);

  return target
    ? {...list, items: [target, ...items.filter(entry => entry !== target)]}
    : list;
};
