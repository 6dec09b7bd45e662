import {useTranslation} from 'react-i18next';
import RoundButton from '../../../components/RoundButton';
import {useAdapters, useConfig} from '../../../context/RuntimeContext';
import {showErrorToast} from '../../../feedback/toast';
import {joinUrl} from '../../../utils/urls';

const ShareButton = ({summary, variant}) => {
  const {t} = useTranslation();
  const {apiUrl} = useConfig();
  const {shareSheet} = useAdapters();

  const shareArticle = () =>
    shareSheet
      .shareLink({
        title: summary.title,
        url: joinUrl(apiUrl, `/articles/${summary.id}`),
      })
      .catch(() => showErrorToast(t('errors.share')));

  return (
    <RoundButton
      label={t('common.share')}
      icon="share-variant-outline"
      variant={variant}
      onPress={shareArticle}
    />
  );
};

export default ShareButton;
