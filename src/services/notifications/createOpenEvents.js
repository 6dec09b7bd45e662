/** Reports each tap on a notification once, and holds it until there is a subscriber. */
export const createOpenEvents = localNotifications => {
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
    if (!openedIds.has(id)) {
      openedIds.add(id);
      pendingTarget = {topic, contentId};
      flushPendingTarget();
    }
  };

  localNotifications.onPress(handlePress);

  return {
    subscribe: callback => {
      subscriber = callback;
      flushPendingTarget();
      localNotifications
        .getInitialNotification()
        .then(notification => notification && handlePress(notification));
      return () => {
        subscriber = null;
      };
    },
  };
};
