import {useTranslation} from 'react-i18next';
import RoundButton from '../../../components/RoundButton';
import {useConfig} from '../../../context/RuntimeContext';
import {useShareSheet} from '../../../hooks/useShareSheet';
import {joinUrl} from '../../../utils/urls';

const ShareButton = ({summary, variant}) => {
  const {t} = useTranslation();
  const {apiUrl} = useConfig();
  const shareSheet = useShareSheet();

  const shareArticle = () =>
    shareSheet.shareLink({
      title: summary.title,
      url: joinUrl(apiUrl, `/articles/${summary.id}`),
    });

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
