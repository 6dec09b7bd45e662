import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../constants/routes';

/** The EmptyState action that returns to the News list from any screen. */
export const useReadNewsAction = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('common.readNews'),
    onPress: () =>
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.newsTab,
        params: {screen: ROUTES.news},
      }),
  };
};
