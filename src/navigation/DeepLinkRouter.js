import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {ROUTES} from '../constants/routes';
import {useAdapters, useConfig} from '../context/RuntimeContext';
import {parseSharedLink} from '../utils/sharedLinks';

const ROUTES_BY_TOPIC = {
  news: ROUTES.article,
  events: ROUTES.event,
  advice: ROUTES.advice,
};

const navigateToTarget = (navigation, target) => {
  if (target) {
    const {topic, contentId} = target;
    navigation.navigate(ROUTES_BY_TOPIC[topic], {id: contentId}, {pop: true});
  } else {
    navigation.popTo(ROUTES.tabs, {
      screen: ROUTES.newsTab,
      params: {screen: ROUTES.news},
    });
  }
};

/**
 * Opens the target of a tapped notification or a shared link. It wraps the tabs,
 * so that a target waits for first launch and Back has a screen to return to.
 * React Navigation's `linking` cannot wait that long.
 */
const DeepLinkRouter = ({children}) => {
  const {browser, incomingLinks, pushService} = useAdapters();
  const {apiUrl} = useConfig();
  const navigation = useNavigation();

  const openTarget = useEffectEvent(target => {
    // On iOS, the browser sheet would stay above the target.
    browser.close();
    navigateToTarget(navigation, target);
  });

  useEffect(
    () => pushService.onOpen(target => openTarget(target)),
    [pushService],
  );

  useEffect(
    () =>
      incomingLinks.subscribe(url => openTarget(parseSharedLink(apiUrl, url))),
    [incomingLinks, apiUrl],
  );

  return children;
};

export default DeepLinkRouter;
