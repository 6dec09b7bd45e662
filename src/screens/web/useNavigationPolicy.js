import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useConfig} from '../../context/RuntimeContext';
import {showErrorToast} from '../../feedback/toast';
import {decideNavigation} from './decideNavigation';
import {parseWebUrl} from './parseWebUrl';

const getConfiguredOrigins = config =>
  [
    config.shopUrl,
    config.officeUrl,
    config.profileUrl,
    config.privacyUrl,
    config.accountDeletionUrl,
  ].map(url => parseWebUrl(url).origin);

/** Returns the web view's `onRequest`, which carries out `decideNavigation`. */
export const useNavigationPolicy = loadUrl => {
  const {t} = useTranslation();
  const config = useConfig();

  const openApp = async ({url, fallbackUrl}) => {
    try {
      await Linking.openURL(url);
    } catch {
      // The error's message contains the URL, so it must not be recorded.
      if (fallbackUrl) {
        loadUrl(fallbackUrl);
      } else {
        showErrorToast(t('errors.link'));
      }
    }
  };

  return request => {
    const decision = decideNavigation(request, getConfiguredOrigins(config));
    if (decision.action === 'loadInPlace') {
      loadUrl(decision.url);
    } else if (decision.action === 'openApp') {
      openApp(decision);
    } else if (decision.action === 'block' && !request.isSubframe) {
      showErrorToast(
        request.isFormResubmission
          ? t('web.resubmissionBlocked')
          : t('web.linkBlocked'),
      );
    }
    return decision.action === 'load';
  };
};
