import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FailureState from '../../../components/FailureState';
import CardListSkeleton from '../../../components/list/CardListSkeleton';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import ScrollContent from '../../../components/ScrollContent';
import {useAdviceEntry} from '../useAdviceEntry';
import AdviceCard from './AdviceCard';
import SupportPrompt from './SupportPrompt';

const SingleAnswer = ({id, onShowAll}) => {
  const {t} = useTranslation();
  const {entry, isWithdrawn, isLoading, isOffline, isFetching, refetch} =
    useAdviceEntry(id);
  const [isExpanded, setIsExpanded] = useState(true);
  const showAllAction = {label: t('advice.showAll'), onPress: onShowAll};
  const retryProps = {isRetrying: isFetching, onRetry: refetch};

  if (isWithdrawn) {
    return (
      <EmptyState
        icon="chat-question-outline"
        title={t('article.withdrawnTitle')}
        text={t('advice.withdrawnText')}
        action={showAllAction}
      />
    );
  }
  if (isLoading) {
    return <CardListSkeleton cardCount={1} />;
  }
  if (!entry) {
    return isOffline ? (
      <FailureState
        icon="cloud-off-outline"
        title={t('article.connectTitle')}
        text={t('advice.offlineText')}
        {...retryProps}
      />
    ) : (
      <FailureState {...retryProps} />
    );
  }
  return (
    <>
      {isOffline && <OfflineBanner onRetry={() => refetch()} />}
      <ScrollContent>
        <AdviceCard
          entry={entry}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
        <Notice text={t('advice.disclaimer')} />
        <Button variant="tonal" isCompact {...showAllAction} />
        <SupportPrompt />
      </ScrollContent>
    </>
  );
};

export default SingleAnswer;
