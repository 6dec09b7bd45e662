import {useEffect, useState} from 'react';

/**
 * Returns the `onEndReached` handler of `list`. FlashList reports an end only
 * once, and that can be during a refresh or an outage, when no page can load.
 */
export const usePaging = list => {
  const {items, hasNextPage, isFetching, failureCause, loadNextPage} = list;
  const [reachedItemId, setReachedItemId] = useState(null);
  const lastItemId = items.at(-1)?.id;
  const shouldLoadPage =
    reachedItemId === lastItemId && hasNextPage && !isFetching && !failureCause;

  useEffect(() => {
    if (shouldLoadPage) {
      loadNextPage();
    }
  }, [shouldLoadPage, loadNextPage]);

  return () => setReachedItemId(lastItemId ?? null);
};
