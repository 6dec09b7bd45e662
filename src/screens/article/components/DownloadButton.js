import {useTranslation} from 'react-i18next';
import RoundButton from '../../../components/RoundButton';
import {useDownload} from '../../../hooks/useDownload';
import {useDownloadAction} from '../../../hooks/useDownloadAction';

/** Disabled until `newsletter`, with its body, has loaded. */
const DownloadButton = ({newsletterId, newsletter, variant}) => {
  const {t} = useTranslation();
  const download = useDownload(newsletterId);
  const startDownload = useDownloadAction();

  return (
    <RoundButton
      label={download ? t('article.renewDownload') : t('article.download')}
      icon={download ? 'check-circle' : 'tray-arrow-down'}
      iconColor={download && variant === 'surface' ? 'secondary' : undefined}
      variant={variant}
      disabled={!newsletter}
      onPress={() => startDownload(newsletter)}
    />
  );
};

export default DownloadButton;
