import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useAdapters} from '../context/RuntimeContext';
import {showErrorToast} from '../feedback/toast';
import {isContactUrl, isWebUrl} from '../utils/urls';

/** Returns a function that opens http, https, mailto and tel URLs, and no others. */
export const useOpenLink = () => {
  const {t} = useTranslation();
  const {browser} = useAdapters();

  return useCallback(
    async url => {
      try {
        if (isWebUrl(url)) {
          await browser.openUrl(url);
        } else if (isContactUrl(url)) {
          await Linking.openURL(url);
        }
      } catch {
        showErrorToast(t('errors.link'));
      }
    },
    [browser, t],
  );
};
