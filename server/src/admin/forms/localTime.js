// A local time is the value of an <input type="datetime-local">: "2027-06-08T09:00".
import {DateTime, IANAZone} from 'luxon';

const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";
const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export const isTimeZone = name => IANAZone.isValidZone(name);

/** For a <select>. `selectedZone` can be an alias that Intl does not list. */
export const listTimeZoneOptions = selectedZone =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', selectedZone])]
    .sort()
    .map(zone => ({
      value: zone,
      // Intl keeps the spelling that the IANA database replaced in 2022.
      label: zone.replaceAll('_', ' ').replace('Kiev', 'Kyiv'),
    }));

const parseInZone = (localTime, zone) =>
  DateTime.fromFormat(localTime, LOCAL_TIME_FORMAT, {zone});

/** `time` is a Date or an ISO string. */
export const formatLocalTime = (time, zone) =>
  time
    ? DateTime.fromJSDate(new Date(time), {zone}).toFormat(LOCAL_TIME_FORMAT)
    : '';

/** Returns null for an empty or malformed `localTime` or `zone`. */
export const parseLocalTime = (localTime, zone) => {
  const dateTime = parseInZone(localTime, zone);
  return dateTime.isValid ? dateTime.toJSDate() : null;
};

/** Returns an error message unless `localTime` is empty or names exactly one instant. */
export const checkLocalTime = (localTime, zone) => {
  if (localTime === '' || !isTimeZone(zone)) {
    return undefined;
  }
  const dateTime = parseInZone(localTime, zone);
  if (!(dateTime.year >= MIN_YEAR && dateTime.year <= MAX_YEAR)) {
    return `Enter a date and a time between ${MIN_YEAR} and ${MAX_YEAR}.`;
  }
  const timeOfDay = localTime.slice(-5);
  // Luxon moves a time that the clock change skips forward.
  if (dateTime.toFormat('HH:mm') !== timeOfDay) {
    return `${timeOfDay} does not exist on that day in ${zone}, because the clocks go forward. Choose another time.`;
  }
  if (dateTime.getPossibleOffsets().length > 1) {
    return `${timeOfDay} occurs twice on that day in ${zone}, because the clocks go back. Choose another time, or enter it in UTC.`;
  }
  return undefined;
};
