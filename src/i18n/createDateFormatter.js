import moment from 'moment';

/** Formats times in the phone's time zone, with the patterns of the app language. */
export const createDateFormatter = ({t, language, uses24HourClock}) => {
  const applyPattern = (time, pattern) =>
    moment(time).locale(language).format(pattern);

  const formatFullDate = time => applyPattern(time, t('formats.fullDate'));

  const formatTime = time =>
    applyPattern(
      time,
      uses24HourClock ? t('formats.time24') : t('formats.time12'),
    );

  const formatWeekdayAndTime = time =>
    `${applyPattern(time, t('formats.weekdayDate'))}, ${formatTime(time)}`;

  return {
    formatFullDate,
    formatTime,

    /** Omits the year when it is the current one. */
    formatDate: time =>
      moment().isSame(time, 'year')
        ? applyPattern(time, t('formats.dayMonth'))
        : formatFullDate(time),

    formatShortMonth: time => applyPattern(time, 'MMM'),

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
