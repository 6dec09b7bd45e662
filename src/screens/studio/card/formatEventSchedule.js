// Hermes implements Intl.DateTimeFormat on each platform's own formatter, and
// derives `formatToParts` from its text on iOS, so this reads `format` alone.
import moment from 'moment';
import {createDateFormatter} from '../../../i18n/createDateFormatter';

const CLOCK_FIELDS = {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

// The last word, or the last two in "GMT +2".
const ZONE_NAME_PATTERN = /\S+(\s[+−-]\S+)?$/;

const formatInZone = (time, locale, options) =>
  new Intl.DateTimeFormat(locale, options).format(new Date(time));

/** Returns a moment that reads as the clocks in `timeZone` do, and the zone's name. */
const convertToZone = (time, timeZone, lang) => {
  try {
    const clockText = formatInZone(time, 'en-GB', {timeZone, ...CLOCK_FIELDS});
    const [day, month, year, hour, minute] = clockText
      .match(/\d+/g)
      .map(Number);
    // American English has no abbreviations for Europe's zones.
    const yearAndZone = formatInZone(time, lang === 'en' ? 'en-GB' : lang, {
      timeZone,
      year: 'numeric',
      timeZoneName: 'short',
    });
    return {
      clockTime: moment.utc([year, month - 1, day, hour, minute]),
      zoneName: ZONE_NAME_PATTERN.exec(yearAndZone)[0],
    };
  } catch {
    // An old phone lacks zones that were added or renamed since, such as Europe/Kyiv.
    return {clockTime: moment(time), zoneName: moment(time).format('[GMT]Z')};
  }
};

/**
 * The texts that a card prints for the times of `event`, in the event's own time zone.
 *
 * @param {import('../../../services/api/types').Event} event
 */
export const formatEventSchedule = (
  {startsAt, endsAt, timeZone},
  {t, lang},
) => {
  const formatter = createDateFormatter({
    t,
    language: lang,
    uses24HourClock: true,
  });
  const start = convertToZone(startsAt, timeZone, lang);
  const end = convertToZone(endsAt ?? startsAt, timeZone, lang);
  const formatRange = (formatValue, separator) =>
    [...new Set([start, end].map(formatValue))].join(separator);
  const formatTime = ({clockTime}) => formatter.formatTime(clockTime);

  return {
    month: formatter.formatShortMonth(start.clockTime),
    day: formatter.formatDayOfMonth(start.clockTime),
    date: formatRange(
      ({clockTime}) => formatter.formatWeekdayDate(clockTime),
      ' – ',
    ),
    time:
      start.zoneName === end.zoneName
        ? `${formatRange(formatTime, '–')} ${start.zoneName}`
        : formatRange(time => `${formatTime(time)} ${time.zoneName}`, ' – '),
  };
};
