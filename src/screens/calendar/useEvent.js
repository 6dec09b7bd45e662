import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {useFailureCause} from '../../hooks/useFailureCause';
import {useGetEventQuery} from '../../store/api/eventApi';
import {selectLanguage} from '../../store/settingsSlice';

/** One event: from the cached list at once, then from the server. */
export const useEvent = id => {
  const lang = useSelector(selectLanguage);
  const list = useContentList({resource: 'events', lang});
  const {currentData, error, isFetching, refetch} = useGetEventQuery({
    id,
    lang,
  });

  return {
    event: currentData ?? list.items.find(item => item.id === id),
    isWithdrawn: currentData === null,
    failureCause: useFailureCause(error),
    isFetching,
    refetch,
  };
};
