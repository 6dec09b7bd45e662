import {DateTime} from 'luxon';

const truncateToMinute = time =>
  time && DateTime.fromJSDate(time, {zone: 'utc'}).startOf('minute').toISO();

const resolvePublishedAt = (intent, {publishAt, storedItem, now}) => {
  if (['unpublish', 'delete'].includes(intent)) {
    return null;
  }
  // `publishAt` has no seconds, and a published item keeps its position in the lists.
  if (
    storedItem.state === 'published' &&
    (intent === 'publishNow' ||
      [null, storedItem.shared.publishAt].includes(publishAt))
  ) {
    return storedItem.publishedAt;
  }
  if (intent === 'publishNow') {
    return now;
  }
  if (storedItem.state === 'draft' && intent !== 'publish') {
    return null;
  }
  return publishAt ? new Date(publishAt) : now;
};

const getState = (publishedAt, now) => {
  if (!publishedAt) {
    return 'draft';
  }
  return publishedAt > now ? 'scheduled' : 'published';
};

// Editing the time alone never publishes an item or takes it offline.
const checkTransition = (intent, {from, to}) => {
  if (from === 'published' && to === 'scheduled') {
    return 'This is already published. To schedule it for later, unpublish it first.';
  }
  if (from === 'scheduled' && to === 'published' && intent === 'save') {
    return 'Enter a time in the future, or choose Publish now.';
  }
  return undefined;
};

/** Returns an item's publication and shared fields after a save, and the error of `publishAt`. */
export const resolvePublication = (intent, {shared, storedItem, now}) => {
  const {publishAt} = shared;
  const publishedAt = resolvePublishedAt(intent, {publishAt, storedItem, now});
  const state = getState(publishedAt, now);
  // Notifying readers a second time takes a new decision.
  const withdrawsNotification =
    state === 'draft' && storedItem.notificationState === 'sent';
  return {
    state,
    publishedAt,
    shared: {
      ...shared,
      publishAt: truncateToMinute(publishedAt) ?? publishAt,
      notifyReaders: shared.notifyReaders && !withdrawsNotification,
    },
    error: checkTransition(intent, {from: storedItem.state, to: state}),
  };
};
