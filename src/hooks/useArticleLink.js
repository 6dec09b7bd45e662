import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';

/** The props of a Touchable that opens the article of `summary`. */
export const useArticleLink = summary => {
  const navigation = useNavigation();
  return {
    onPress: () =>
      navigation.navigate(ROUTES.article, {id: summary.id, summary}),
  };
};
