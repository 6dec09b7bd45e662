import upperFirst from 'lodash-es/upperFirst.js';
import {DateTime, Interval} from 'luxon';

// Without a region, these two would get American and Brazilian formats.
const LOCALES = {en: 'en-GB', pt: 'pt-PT'};

const TIME_FORMAT = {hour: 'numeric', minute: '2-digit', timeZoneName: 'short'};

const localizeTime = (time, {lang, timeZone}) =>
  DateTime.fromJSDate(new Date(time), {
    zone: timeZone,
    locale: LOCALES[lang] ?? lang,
  });

// The short form of a month is its number in Bulgarian and Lithuanian.
const abbreviateMonth = time => {
  const shortName = time.toLocaleString({month: 'short'});
  return /\d/.test(shortName)
    ? time.toLocaleString({month: 'long'}).slice(0, 3)
    : shortName;
};

export const formatPublicationDate = article =>
  localizeTime(article.publishedAt, article).toLocaleString(DateTime.DATE_FULL);

/** Formats the times in the event's own language and time zone. */
export const formatSchedule = event => {
  const start = localizeTime(event.startsAt, event);
  const end = localizeTime(event.endsAt ?? event.startsAt, event);
  const interval = Interval.fromDateTimes(start, end);
  const [dateFormat, timeFormat] = start.hasSame(end, 'day')
    ? [DateTime.DATE_HUGE, TIME_FORMAT]
    : [DateTime.DATE_FULL, {...TIME_FORMAT, day: 'numeric', month: 'short'}];
  return {
    month: abbreviateMonth(start),
    day: start.day,
    date: upperFirst(interval.toLocaleString(dateFormat)),
    time: interval.toLocaleString(timeFormat),
  };
};
