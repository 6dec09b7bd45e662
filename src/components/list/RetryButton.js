import {useTranslation} from 'react-i18next';
import Button from '../Button';

const RetryButton = ({isBusy, onPress}) => {
  const {t} = useTranslation();
  return (
    <Button
      label={t('common.retry')}
      icon="refresh"
      variant="tonal"
      isCompact
      isBusy={isBusy}
      onPress={onPress}
    />
  );
};

export default RetryButton;
