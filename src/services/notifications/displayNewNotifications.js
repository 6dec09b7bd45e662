// The IDs bypass redux-persist, which writes on a timer: timers pause in the background.
const STORAGE_KEY = 'displayedNotificationIds';

// Only the latest notifications of a response are displayed. The stored list is
// much longer, so that an ID has left that window before it is evicted.
const MAX_NOTIFICATION_COUNT = 20;
const MAX_STORED_ID_COUNT = 200;

const readDisplayedIds = async keyValueStorage => {
  const text = await keyValueStorage.getItem(STORAGE_KEY);
  return text ? text.split(',') : [];
};

const writeDisplayedIds = (keyValueStorage, ids) =>
  keyValueStorage.setItem(
    STORAGE_KEY,
    ids.slice(-MAX_STORED_ID_COUNT).join(','),
  );

/**
 * Displays each notification at most once. It rejects, without displaying, when
 * the displayed IDs cannot be read or written.
 *
 * @param {object} adapters
 * @param {import('../api/types').Notification[]} notifications Oldest first.
 */
export const displayNewNotifications = async (
  {keyValueStorage, localNotifications},
  notifications,
) => {
  const displayedIds = await readDisplayedIds(keyValueStorage);
  const newNotifications = notifications
    .slice(-MAX_NOTIFICATION_COUNT)
    .filter(({id}) => !displayedIds.includes(id));

  for (const notification of newNotifications) {
    await writeDisplayedIds(keyValueStorage, [
      ...displayedIds,
      notification.id,
    ]);
    try {
      await localNotifications.displayNotification(notification);
    } catch (error) {
      await writeDisplayedIds(keyValueStorage, displayedIds);
      throw error;
    }
    displayedIds.push(notification.id);
  }
};
