import {useNavigation} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {ROUTES} from '../constants/routes';
import {RuntimeContext} from '../context/RuntimeContext';

const openTarget = (navigation, {topic, contentId}) => {
  if (topic === 'news') {
    navigation.navigate(ROUTES.article, {id: contentId}, {pop: true});
  } else if (topic === 'advice') {
    navigation.navigate(ROUTES.advice, {id: contentId}, {pop: true});
  } else {
    navigation.popTo(ROUTES.tabs, {
      screen: ROUTES.newsTab,
      params: {screen: ROUTES.calendar},
    });
  }
};

/**
 * Opens the target of a tapped notification. It wraps the tabs, so that a tap
 * waits until they are mounted and Back has a screen to return to.
 */
const NotificationRouter = ({children}) => {
  const {pushService} = useContext(RuntimeContext);
  const navigation = useNavigation();

  useEffect(
    () => pushService.onOpen(target => openTarget(navigation, target)),
    [pushService, navigation],
  );

  return children;
};

export default NotificationRouter;
