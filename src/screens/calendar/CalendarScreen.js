import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ContentList from '../../components/list/ContentList';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import {useContentList} from '../../hooks/useContentList';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useReadNewsAction} from '../../hooks/useReadNewsAction';
import EventCard from './components/EventCard';
import {pickNearestEvents} from './eventSchedule';

const CalendarScreen = () => {
  const {t} = useTranslation();
  const now = useCurrentTime();
  const readNewsAction = useReadNewsAction();
  const events = useContentList({resource: 'events'});
  const list = {...events, items: pickNearestEvents(events.items, now)};

  return (
    <>
      <ListOfflineBanner list={list} />
      <ContentList
        list={list}
        renderItem={({item, index}) => (
          <EventCard event={item} isNearest={index === 0} now={now} />
        )}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('calendar.emptyTitle')}
            text={t('calendar.emptyText')}
            action={readNewsAction}
          />
        }
      />
    </>
  );
};

export default CalendarScreen;
