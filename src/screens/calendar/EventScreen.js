import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FailureState from '../../components/FailureState';
import OfflineBanner from '../../components/OfflineBanner';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {ROUTES} from '../../constants/routes';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {isOfflineCause} from '../../hooks/useFailureCause';
import {hasEventEnded} from '../../utils/hasEventEnded';
import EventPoster from './components/EventPoster';
import EventSkeleton from './components/EventSkeleton';
import {useEvent} from './useEvent';

const EventContent = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const {event, isWithdrawn, failureCause, isFetching, refetch} = useEvent(id);
  const isOffline = isOfflineCause(failureCause);

  const calendarAction = {
    label: t('calendar.upcoming'),
    onPress: () =>
      navigation.popTo(ROUTES.tabs, {
        screen: ROUTES.newsTab,
        params: {screen: ROUTES.calendar},
      }),
  };

  if (isWithdrawn) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('article.withdrawnTitle')}
        text={t('calendar.withdrawnText')}
        action={calendarAction}
      />
    );
  }
  if (event) {
    return (
      <>
        {isOffline && <OfflineBanner onRetry={() => refetch()} />}
        <ScrollContent>
          <EventPoster event={event} now={now} />
          {hasEventEnded(event, now) && <Button {...calendarAction} />}
        </ScrollContent>
      </>
    );
  }
  if (isOffline) {
    return (
      <FailureState
        icon="cloud-off-outline"
        title={
          failureCause === 'disconnected'
            ? t('calendar.connectTitle')
            : t('errors.unreachable')
        }
        text={t('calendar.connectText')}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  return failureCause ? (
    <FailureState isRetrying={isFetching} onRetry={refetch} />
  ) : (
    <EventSkeleton />
  );
};

/** The target of an event's notification or link. Route param: `id`. */
const EventScreen = ({route}) => {
  const {t} = useTranslation();
  return (
    <StackScreen title={t('calendar.event')}>
      <EventContent id={route.params.id} />
    </StackScreen>
  );
};

export default EventScreen;
