import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {subscribeToNewsletter} from '../store/articles/newsletterApi';

// Long enough for a slow press to end, after which the reader subscribes.
const TOUCH_SUBSCRIPTION_MS = 3000;

/** The props of a Touchable that starts loading an article on touch, and opens it on press. */
export const useArticleLink = summary => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return {
    onPressIn: () => {
      const subscription = dispatch(subscribeToNewsletter(summary));
      setTimeout(subscription.unsubscribe, TOUCH_SUBSCRIPTION_MS);
    },
    onPress: () =>
      navigation.navigate(ROUTES.article, {id: summary.id, summary}),
  };
};
