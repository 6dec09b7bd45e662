import moment from 'moment';

const isThisYear = time => moment(time).isSame(Date.now(), 'year');

/**
 * Formats times with the patterns of `language`, in the phone's time zone. A
 * moment keeps its own UTC offset.
 */
export const createDateFormatter = ({t, language, uses24HourClock}) => {
  const applyPattern = (time, pattern) =>
    moment(time).locale(language).format(pattern);

  const formatFullDate = time => applyPattern(time, t('formats.fullDate'));

  const formatTime = time =>
    applyPattern(
      time,
      uses24HourClock ? t('formats.time24') : t('formats.time12'),
    );

  const formatWeekdayDate = time =>
    applyPattern(
      time,
      isThisYear(time)
        ? t('formats.weekdayDate')
        : t('formats.weekdayFullDate'),
    );

  const formatWeekdayAndTime = time =>
    `${formatWeekdayDate(time)}, ${formatTime(time)}`;

  return {
    formatFullDate,
    formatTime,
    formatWeekdayDate,

    /** Omits the year when it is the current one. */
    formatDate: time =>
      isThisYear(time)
        ? applyPattern(time, t('formats.dayMonth'))
        : formatFullDate(time),

    formatShortMonth: time => applyPattern(time, 'MMM'),

    formatDayOfMonth: time => applyPattern(time, 'D'),

    formatTimeRange: (start, end) => {
      const formattedStart = formatWeekdayAndTime(start);
      if (!end) {
        return formattedStart;
      }
      return moment(start).isSame(end, 'day')
        ? `${formattedStart}–${formatTime(end)}`
        : `${formattedStart} – ${formatWeekdayAndTime(end)}`;
    },
  };
};
