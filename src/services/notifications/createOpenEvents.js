import {createIdStorage} from './createIdStorage';

const STORAGE_KEY = 'openedNotificationIds';

/** Reports each tap on a notification once, and holds it until there is a subscriber. */
export const createOpenEvents = ({
  crashReporter,
  keyValueStorage,
  localNotifications,
}) => {
  const {readIds, writeIds} = createIdStorage(keyValueStorage, STORAGE_KEY);
  // A tap that starts the app can arrive as an event and as the initial notification.
  const openedIds = new Set();
  let subscriber = null;
  let pendingTarget = null;

  const flushPendingTarget = () => {
    if (subscriber && pendingTarget) {
      subscriber(pendingTarget);
      pendingTarget = null;
    }
  };

  const handlePress = ({id, topic, contentId}) => {
    if (openedIds.has(id)) {
      return;
    }
    openedIds.add(id);
    pendingTarget = {topic, contentId};
    flushPendingTarget();
    readIds()
      .then(storedIds => writeIds([...storedIds, id]))
      .catch(error => crashReporter.recordError(error));
  };

  const handleInitialNotification = async notification => {
    // Android returns the same notification whenever it restores the task.
    const storedIds = await readIds().catch(() => []);
    if (!storedIds.includes(notification.id)) {
      handlePress(notification);
    }
  };

  localNotifications.onPress(handlePress);

  return {
    subscribe: callback => {
      subscriber = callback;
      flushPendingTarget();
      localNotifications
        .getInitialNotification()
        .then(
          notification =>
            notification && handleInitialNotification(notification),
        );
      return () => {
        subscriber = null;
      };
    },
  };
};
