import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ContentList from '../../components/list/ContentList';
import EmptyListState from '../../components/list/EmptyListState';
import ListOfflineBanner from '../../components/list/ListOfflineBanner';
import {useContentList} from '../../hooks/useContentList';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {selectLanguage} from '../../store/settingsSlice';
import EventCard from './components/EventCard';
import {pickNearestEvents} from './eventSchedule';

const CalendarScreen = () => {
  const {t} = useTranslation();
  const now = useCurrentTime();
  const lang = useSelector(selectLanguage);
  const events = useContentList({resource: 'events', lang});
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
          <EmptyListState
            list={list}
            icon="calendar-blank-outline"
            title={t('calendar.emptyTitle')}
            text={t('calendar.emptyText')}
          />
        }
      />
    </>
  );
};

export default CalendarScreen;
