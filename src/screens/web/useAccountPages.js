import {useTranslation} from 'react-i18next';
import {useConfig} from '../../context/RuntimeContext';

/** The company's pages that profile management leads to, by page ID. */
export const useAccountPages = () => {
  const {t} = useTranslation();
  const {profileUrl, privacyUrl, accountDeletionUrl} = useConfig();
  return {
    profile: {
      url: profileUrl,
      icon: 'account-outline',
      title: t('web.account.profile'),
      detail: t('web.account.profileDetail'),
    },
    privacy: {
      url: privacyUrl,
      icon: 'shield-lock-outline',
      title: t('web.account.privacy'),
      detail: t('web.account.privacyDetail'),
    },
    deletion: {
      url: accountDeletionUrl,
      icon: 'trash-can-outline',
      title: t('web.account.deletion'),
      detail: t('web.account.deletionDetail'),
    },
  };
};
