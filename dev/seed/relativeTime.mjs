export const TIME_ZONE = 'Europe/Prague';

const HOUR_MS = 60 * 60 * 1000;

// The Swedish locale formats dates as YYYY-MM-DD.
const dateFormat = new Intl.DateTimeFormat('sv-SE', {timeZone: TIME_ZONE});
const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  hour: 'numeric',
});

/**
 * Returns `hour`:00 in TIME_ZONE, `dayOffset` calendar days after `now`.
 * `hour` must be 3 or later: the UTC offset is the one in effect at noon.
 */
export const resolveRelativeTime = (now, {dayOffset, hour}) => {
  const utcNoon = new Date(`${dateFormat.format(now)}T12:00Z`);
  utcNoon.setUTCDate(utcNoon.getUTCDate() + dayOffset);
  const localHour = Number(hourFormat.format(utcNoon));
  return new Date(utcNoon.getTime() + (hour - localHour) * HOUR_MS);
};
