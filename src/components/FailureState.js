import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

/** An EmptyState with Retry. Its default texts describe a failed request. */
const FailureState = ({
  icon = 'alert-circle-outline',
  title,
  text,
  isRetrying,
  onRetry,
}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('errors.title')}
      text={text ?? t('errors.load')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        variant: 'filled',
        isBusy: isRetrying,
        onPress: () => onRetry(),
      }}
    />
  );
};

export default FailureState;
