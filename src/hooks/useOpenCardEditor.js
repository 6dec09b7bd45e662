import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../constants/routes';

/** Returns a function that opens Studio's editor at its preview, from any screen. */
export const useOpenCardEditor = () => {
  const navigation = useNavigation();
  return () =>
    navigation.popTo(ROUTES.tabs, {
      screen: ROUTES.studio,
      params: {screen: ROUTES.cardEditor, params: {scrollsToTop: true}},
    });
};
