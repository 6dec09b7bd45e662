import memoize from 'lodash-es/memoize.js';

// Constructing a formatter costs far more than using one. Stored names are
// canonical, so the cache is bounded by the number of IANA time zones.
const getTimeFormatter = memoize(
  timeZone => new Intl.DateTimeFormat('en-GB', {timeZone, timeStyle: 'short'}),
);

/** Returns the canonical IANA name of `timeZone`, or undefined when it is unknown. */
export const canonicalizeTimeZone = timeZone => {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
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
  const localTime = getTimeFormatter(timeZone).format(now);
  return quietStart < quietEnd
    ? localTime >= quietStart && localTime < quietEnd
    : localTime >= quietStart || localTime < quietEnd;
};
