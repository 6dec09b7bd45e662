import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isOfflineCause, useFailureCause} from '../../hooks/useFailureCause';
import {readDownloadedNewsletter} from '../../store/articles/downloadThunks';
import {
  isWithdrawn,
  useGetNewsletterQuery,
} from '../../store/articles/newsletterApi';
import {articleOpened} from '../../store/articles/openedSlice';
import {selectIsWithdrawn} from '../../store/articles/savedSlice';

const getStatus = ({newsletter, failureCause}) => {
  if (newsletter) {
    return 'ready';
  }
  return newsletter === null && failureCause ? failureCause : 'loading';
};

/** Undefined until the file is read, and null when there is no download. */
const useDownloadedNewsletter = (id, {skip}) => {
  const dispatch = useDispatch();
  const [newsletter, setNewsletter] = useState();
  useEffect(() => {
    if (!skip) {
      dispatch(readDownloadedNewsletter(id)).then(setNewsletter);
    }
  }, [dispatch, id, skip]);
  return newsletter;
};

/**
 * Gives a prefetched body or an unexpired download at once, and the server's
 * version when it arrives. `status` is 'loading', 'ready', 'withdrawn' or a
 * cause from useFailureCause.
 */
export const useArticle = id => {
  const dispatch = useDispatch();
  const {currentData, error, isFetching, refetch} = useGetNewsletterQuery({id});
  const failureCause = useFailureCause(error);
  const isOffline = isOfflineCause(failureCause);
  const isMarkedWithdrawn = useSelector(state => selectIsWithdrawn(state, id));

  // A prefetched body opens only online, and then stays open without a connection.
  const [hasBeenOnline, setHasBeenOnline] = useState(!isOffline);
  if (!isOffline && !hasBeenOnline) {
    setHasBeenOnline(true);
  }
  const fetchedNewsletter = hasBeenOnline ? currentData : undefined;
  const downloadedNewsletter = useDownloadedNewsletter(id, {
    skip: Boolean(fetchedNewsletter),
  });
  // An unchanged article keeps its identity, so the reader does not parse it again.
  const newsletter = useMemo(
    () =>
      copyWithStructuralSharing(
        downloadedNewsletter,
        fetchedNewsletter ?? downloadedNewsletter,
      ),
    [fetchedNewsletter, downloadedNewsletter],
  );
  const status =
    isWithdrawn(error) || isMarkedWithdrawn
      ? 'withdrawn'
      : getStatus({newsletter, failureCause});

  useEffect(() => {
    if (status === 'ready') {
      dispatch(
        articleOpened({newsletterId: id, openedAt: new Date().toISOString()}),
      );
    }
  }, [dispatch, id, status]);

  return {status, newsletter, isOffline, isFetching, refetch};
};
