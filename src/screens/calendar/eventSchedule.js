import moment from 'moment';
import {hasEventEnded} from '../../utils/hasEventEnded';

const CALENDAR_EVENT_COUNT = 2;

/** @param {import('../../services/api/types').Event[]} events Ordered by start time. */
export const pickNearestEvents = (events, now) =>
  events
    .filter(event => !hasEventEnded(event, now))
    .slice(0, CALENDAR_EVENT_COUNT);

/** Counts calendar days in the phone's time zone: 0 is today, 1 is tomorrow. */
const countDaysUntil = (time, now) =>
  moment(time).startOf('day').diff(moment(now).startOf('day'), 'days');

export const describeStart = (t, {startsAt, isNearest, now}) => {
  if (Date.parse(startsAt) <= now) {
    return t('calendar.running');
  }
  const count = countDaysUntil(startsAt, now);
  const namedDays = [t('calendar.today'), t('calendar.tomorrow')];
  const day = namedDays[count] ?? t('calendar.inDays', {count});
  return isNearest ? `${t('calendar.nextUp')} · ${day}` : day;
};
