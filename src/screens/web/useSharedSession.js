import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useId} from 'react';

// All web views share one cookie store, so any page that loads may have signed in or out.
let lastLoadedViewId = null;

/**
 * Records the loads of `page`. With `restartsWhenStale`, the view loads its start
 * URL again when it regains focus after another view has loaded a page. It never
 * leaves a page that the user navigated to, which may hold a payment.
 */
export const useSharedSession = (page, {restartsWhenStale}) => {
  const navigation = useNavigation();
  const viewId = useId();
  const {url, isLoaded} = page;

  useEffect(() => {
    if (isLoaded) {
      lastLoadedViewId = viewId;
    }
  }, [viewId, url, isLoaded]);

  const restartIfStale = useEffectEvent(() => {
    const isStale = isLoaded && lastLoadedViewId !== viewId;
    if (restartsWhenStale && isStale && page.isAtStart) {
      page.loadStartPage();
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => restartIfStale()),
    [navigation],
  );
};
