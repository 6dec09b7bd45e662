import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {subscribeToNewsletter} from '../store/articles/newsletterApi';

/** Keeps the bodies of `summaries` in memory, and releases them while `isOffline`. */
export const usePrefetchedArticles = (summaries, {isOffline}) => {
  const dispatch = useDispatch();
  // As a string, an equal list does not restart the effect.
  const versionsJson = JSON.stringify(
    isOffline ? [] : summaries.map(({id, updatedAt}) => ({id, updatedAt})),
  );

  useEffect(() => {
    const subscriptions = JSON.parse(versionsJson).map(version =>
      dispatch(subscribeToNewsletter(version)),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, versionsJson]);
};
