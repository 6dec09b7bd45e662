import {z} from 'zod';
import {formatDateTime} from '../formatters.js';
import {
  checkLocalTime,
  formatLocalTime,
  isTimeZone,
  parseLocalTime,
} from '../forms/localTime.js';
import {revisionFields} from '../forms/revision.js';

/** The fields that every content form has. */
export const publicationSchema = z.object({
  ...revisionFields,
  // The pressed button: "save", "publish" or "publishNow".
  intent: z.string(),
  activeLang: z.string(),
  publishAt: z.string(),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone.'),
  notifyReaders: z.string(),
});

const formatPublicationTime = item =>
  formatLocalTime(item.publishedAt ?? item.plannedAt, item.timeZone);

export const buildPublicationValues = item => ({
  revision: item.revision,
  publishAt: formatPublicationTime(item),
  timeZone: item.timeZone,
  notifyReaders: item.notifyReaders,
});

/** Saving never changes an item's state from or to draft; the other buttons do. */
export const isSavedAsDraft = ({intent}, storedItem) =>
  !storedItem?.publishedAt && !['publish', 'publishNow'].includes(intent);

// The field has no seconds, and a published item must keep its position in the lists.
const keepsPublicationTime = ({publishAt}, storedItem) =>
  storedItem?.state === 'published' &&
  ['', formatPublicationTime(storedItem)].includes(publishAt);

/** Returns the error of the field publishAt, if any. */
export const checkPublicationTime = (values, {storedItem, now}) => {
  const {intent, publishAt, timeZone} = values;
  if (intent === 'publishNow' || keepsPublicationTime(values, storedItem)) {
    return undefined;
  }
  const isFuture = parseLocalTime(publishAt, timeZone) > now;
  if (storedItem?.state === 'published' && isFuture) {
    return 'This is already published. To schedule it for later, unpublish it first.';
  }
  if (storedItem?.state === 'scheduled' && !isFuture) {
    return 'Enter a time in the future, or choose Publish now.';
  }
  return checkLocalTime(publishAt, timeZone);
};

const resolveTimes = (values, {storedItem, now}) => {
  if (keepsPublicationTime(values, storedItem)) {
    return {publishedAt: storedItem.publishedAt};
  }
  if (values.intent === 'publishNow') {
    return {publishedAt: now};
  }
  const enteredTime = parseLocalTime(values.publishAt, values.timeZone);
  return isSavedAsDraft(values, storedItem)
    ? {publishedAt: null, plannedAt: enteredTime}
    : {publishedAt: enteredTime ?? now};
};

/** @returns {import('../../resources/contentItems/repository.js').ContentItem} */
export const buildPublicationFields = (
  values,
  {storedItem, canNotify, now},
) => ({
  id: storedItem?.id,
  revision: storedItem?.revision,
  timeZone: values.timeZone,
  notifyReaders: canNotify && values.notifyReaders !== '',
  ...resolveTimes(values, {storedItem, now}),
});

/** The toast after `item` was saved over `storedItem`. */
export const describeSave = (item, {storedItem, now}) => {
  const {publishedAt, timeZone} = item;
  if (!publishedAt) {
    return 'Draft saved';
  }
  if (publishedAt > now) {
    return `Scheduled for ${formatDateTime(publishedAt, {timeZone, now})} (${timeZone})`;
  }
  return storedItem?.state === 'published'
    ? 'Changes are live in the app'
    : 'Published in the app';
};
