import {useTranslation} from 'react-i18next';
import EmptyState from '../EmptyState';

/** An EmptyState whose button refreshes `list`. `text` explains the server's empty response. */
const EmptyListState = ({list, text, ...emptyStateProps}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      {...emptyStateProps}
      text={list.isOffline ? t('lists.unreachableText') : text}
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
