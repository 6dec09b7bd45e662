import {createIdStorage, MAX_STORED_ID_COUNT} from './createIdStorage';

const STORAGE_KEY = 'displayedNotificationIds';
const MAX_DISPLAYED_COUNT = 5;

// Only the end of a response is read, so that an ID has left it before storage evicts it.
const MAX_CANDIDATE_COUNT = MAX_STORED_ID_COUNT / 2;

/**
 * Displays the newest notifications that no earlier call has handled, and drops
 * the older ones permanently. It rejects, without displaying, when the handled
 * IDs cannot be read or written.
 *
 * @param {object} adapters
 * @param {import('../api/types').Notification[]} notifications Oldest first.
 */
export const displayNewNotifications = async (
  {keyValueStorage, localNotifications},
  notifications,
) => {
  const {readIds, writeIds} = createIdStorage(keyValueStorage, STORAGE_KEY);
  const handledIds = await readIds();
  const newNotifications = notifications
    .slice(-MAX_CANDIDATE_COUNT)
    .filter(({id}) => !handledIds.includes(id));
  const droppedNotifications = newNotifications.slice(0, -MAX_DISPLAYED_COUNT);
  handledIds.push(...droppedNotifications.map(({id}) => id));

  for (const notification of newNotifications.slice(-MAX_DISPLAYED_COUNT)) {
    await writeIds([...handledIds, notification.id]);
    try {
      await localNotifications.displayNotification(notification);
    } catch (error) {
      await writeIds(handledIds);
      throw error;
    }
    handledIds.push(notification.id);
  }
};
