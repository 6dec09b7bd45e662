import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {showErrorToast} from '../../feedback/toast';
import {isWebUrl} from '../../utils/urls';

const MAP_SEARCH_PREFIX =
  Platform.OS === 'android' ? 'geo:0,0?q=' : 'maps://?q=';

/** Returns a function that shows an event's location in the phone's maps app. */
export const useOpenLocation = () => {
  const {t} = useTranslation();

  return async location => {
    // An editor may give a meeting link as the location.
    const url = isWebUrl(location)
      ? location
      : MAP_SEARCH_PREFIX + encodeURIComponent(location);
    try {
      await Linking.openURL(url);
    } catch {
      showErrorToast(t('errors.link'));
    }
  };
};
