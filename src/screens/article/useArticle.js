import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsOffline} from '../../hooks/useIsOffline';
import {isWithdrawn, useGetNewsletterQuery} from '../../store/api/contentApi';
import {readDownloadedNewsletter} from '../../store/articles/downloadThunks';
import {articleOpened} from '../../store/articles/openedSlice';

const getStatus = ({newsletter, error, isOffline}) => {
  if (isWithdrawn(error)) {
    return 'withdrawn';
  }
  if (newsletter) {
    return 'ready';
  }
  if (newsletter === undefined) {
    return 'loading';
  }
  if (isOffline) {
    return 'offline';
  }
  return error ? 'failed' : 'loading';
};

/** Gives an unexpired download at once, and the server's version when it arrives. */
export const useArticle = id => {
  const dispatch = useDispatch();
  const {currentData, error, isFetching, refetch} = useGetNewsletterQuery(id);
  const isOffline = useIsOffline(error);
  // Undefined until the file is read, and null when there is no download.
  const [downloadedNewsletter, setDownloadedNewsletter] = useState();
  // An unchanged article keeps its identity, so the reader does not parse it again.
  const newsletter = useMemo(
    () =>
      copyWithStructuralSharing(
        downloadedNewsletter,
        currentData ?? downloadedNewsletter,
      ),
    [currentData, downloadedNewsletter],
  );
  const status = getStatus({newsletter, error, isOffline});

  useEffect(() => {
    dispatch(readDownloadedNewsletter(id)).then(setDownloadedNewsletter);
  }, [dispatch, id]);

  useEffect(() => {
    if (status === 'ready') {
      dispatch(
        articleOpened({newsletterId: id, openedAt: new Date().toISOString()}),
      );
    }
  }, [dispatch, id, status]);

  return {status, newsletter, isOffline, isFetching, refetch};
};
