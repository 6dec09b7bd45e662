import {useTranslation} from 'react-i18next';
import {useAdapters} from '../context/RuntimeContext';
import {showErrorToast} from '../feedback/toast';

/** The `shareSheet` adapter's functions. A failure shows an error toast. */
export const useShareSheet = () => {
  const {t} = useTranslation();
  const {shareSheet} = useAdapters();
  const showShareError = () => showErrorToast(t('errors.share'));

  return {
    shareLink: link => shareSheet.shareLink(link).catch(showShareError),
    shareText: text => shareSheet.shareText(text).catch(showShareError),
    shareImage: uri => shareSheet.shareImage(uri).catch(showShareError),
    shareContact: vCard => shareSheet.shareContact(vCard).catch(showShareError),
  };
};
