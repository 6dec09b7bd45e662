// Every export is also a template filter of the same name.
import {DateTime} from 'luxon';
import {BYTES_PER_MEGABYTE} from '../resources/media/limits.js';
import {LANGUAGES} from './languages.js';

/** @typedef {{now: Date, timeZone: string}} Viewer */

const convertToZone = (time, {timeZone}) =>
  DateTime.fromJSDate(time, {zone: timeZone, locale: 'en-GB'});

const isCurrent = (unit, time, viewer) =>
  convertToZone(time, viewer).hasSame(convertToZone(viewer.now, viewer), unit);

/** @param {Viewer} viewer */
export const formatWithPattern = (time, viewer, pattern) =>
  convertToZone(time, viewer).toFormat(pattern);

/** "8 June", with the year unless it is the current one. */
export const formatDate = (time, viewer) =>
  formatWithPattern(
    time,
    viewer,
    isCurrent('year', time, viewer) ? 'd MMMM' : 'd MMM yyyy',
  );

export const formatTime = (time, viewer) =>
  formatWithPattern(time, viewer, 'HH:mm');

export const formatDateTime = (time, viewer) =>
  `${formatDate(time, viewer)}, ${formatTime(time, viewer)}`;

export const isToday = (time, viewer) => isCurrent('day', time, viewer);

export const formatNumber = number => number.toLocaleString('en');

/** "1 member", "1,200 members" */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export const formatFileSize = byteSize =>
  byteSize < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteSize / 1024)} KB`
    : `${(byteSize / BYTES_PER_MEGABYTE).toFixed(1)} MB`;

const listFormat = new Intl.ListFormat('en-GB');

/** "Cover, time zone and photos" */
export const formatList = texts => listFormat.format(texts);

/** "Czech and German", or "18 languages" for more than `maxNameCount`. */
export const formatLanguages = (langs, maxNameCount = 3) =>
  langs.length > maxNameCount
    ? formatCount(langs.length, 'language')
    : formatList(langs.map(lang => LANGUAGES[lang].name).sort());
