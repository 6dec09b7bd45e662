import {LRUCache} from 'lru-cache';
import {DateTime} from 'luxon';

// A phone without a named zone reports "GMT+01:00" on Android and "GMT+0100" on iOS.
const OFFSET_PATTERN =
  /^(?:GMT|UTC)?(?<hours>[+-][01]?\d)(?::?(?<minutes>[0-5]\d))?$/;

// Constructing a formatter costs more than the rest of a registration.
const canonicalNames = new LRUCache({
  max: 1000,
  memoMethod: timeZone =>
    new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone,
});

/** Returns the name by which luxon knows `timeZone`, or undefined when it is unknown. */
export const canonicalizeTimeZone = timeZone => {
  const offset = OFFSET_PATTERN.exec(timeZone)?.groups;
  if (offset) {
    return `UTC${offset.hours}:${offset.minutes ?? '00'}`;
  }
  try {
    return canonicalNames.memo(timeZone);
  } catch {
    return undefined;
  }
};

/** Quiet hours include `quietStart`, exclude `quietEnd` and may cross midnight. */
export const isInQuietHours = (
  {quietEnabled, quietStart, quietEnd, timeZone},
  now,
) => {
  if (!quietEnabled) {
    return false;
  }
  const localTime = DateTime.fromJSDate(now, {
    zone: timeZone,
    locale: 'en',
  }).toFormat('HH:mm');
  return quietStart < quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
};
