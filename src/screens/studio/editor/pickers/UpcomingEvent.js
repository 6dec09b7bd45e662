import moment from 'moment';
import {useTranslation} from 'react-i18next';
import DateArch from '../../../../components/DateArch';
import {useDateFormatter} from '../../../../hooks/useDateFormatter';
import EventOption from './EventOption';

/** What the date arch leaves out: the times, or else the last day or another year. */
const formatShortSchedule = ({startsAt, endsAt}, {formatDate, formatTime}) => {
  const times = [startsAt, endsAt ?? startsAt];
  const isDateInArch =
    moment(startsAt).isSame(times[1], 'day') &&
    moment().isSame(startsAt, 'year');
  return isDateInArch
    ? [...new Set(times.map(formatTime))].join('–')
    : [...new Set(times.map(formatDate))].join(' – ');
};

const UpcomingEvent = ({event, isSelected, onPress}) => {
  const {t} = useTranslation();
  const formatter = useDateFormatter();
  const location = event.location ?? t('calendar.online');
  return (
    <EventOption
      aria-label={[
        event.title,
        formatter.formatTimeRange(event.startsAt, event.endsAt),
        location,
      ].join(', ')}
      leading={<DateArch time={event.startsAt} isFilled={isSelected} isSmall />}
      title={event.title}
      detail={`${formatShortSchedule(event, formatter)} · ${location}`}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

export default UpcomingEvent;
