import moment from 'moment';
import {hasEventEnded} from '../../utils/hasEventEnded';

const CALENDAR_EVENT_COUNT = 2;

/** @param {import('../services/api/types').Event[]} events Ordered by start time. */
export const pickNearestEvents = (events, now) =>
  events
    .filter(event => !hasEventEnded(event, now))
    .slice(0, CALENDAR_EVENT_COUNT);

/** Counts calendar days in the phone's time zone: 0 is today, 1 is tomorrow. */
export const countDaysUntil = (time, now) =>
  moment(time).startOf('day').diff(moment(now).startOf('day'), 'days');
