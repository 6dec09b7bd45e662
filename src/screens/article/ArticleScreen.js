import {useTranslation} from 'react-i18next';
import FailureState from '../../components/FailureState';
import StackScreen from '../../components/StackScreen';
import {isOfflineCause} from '../../hooks/useFailureCause';
import Reader from './components/Reader';
import WithdrawnState from './components/WithdrawnState';
import {useArticle} from './useArticle';

/** Route params: `id`, and optionally the list's `summary`, which shows while the body loads. */
const ArticleScreen = ({route}) => {
  const {t} = useTranslation();
  const {id, summary} = route.params;
  const {status, newsletter, isOffline, isFetching, refetch} = useArticle(id);

  if (status === 'ready' || status === 'loading') {
    return (
      <Reader
        id={id}
        summary={newsletter ?? summary}
        newsletter={newsletter}
        isOffline={isOffline}
        onRetry={refetch}
      />
    );
  }

  return (
    <StackScreen>
      {status === 'withdrawn' && <WithdrawnState newsletterId={id} />}
      {status === 'rejected' && (
        <FailureState isRetrying={isFetching} onRetry={refetch} />
      )}
      {isOfflineCause(status) && (
        <FailureState
          icon="cloud-off-outline"
          title={t('article.connectTitle')}
          text={
            status === 'unreachable'
              ? t('article.unreachableText')
              : t('article.connectText')
          }
          isRetrying={isFetching}
          onRetry={refetch}
        />
      )}
    </StackScreen>
  );
};

export default ArticleScreen;
