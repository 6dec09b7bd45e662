import {useTranslation} from 'react-i18next';
import EmptyState from '../EmptyState';

/** An EmptyState whose button refreshes `list`. */
const EmptyListState = ({list, ...emptyStateProps}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      {...emptyStateProps}
      action={{
        label: t('common.refresh'),
        icon: 'refresh',
        isBusy: list.isRefreshing,
        onPress: list.refresh,
      }}
    />
  );
};

export default EmptyListState;
