// The operating system's side of notifications, for the tests and the preview.

/** `storage.notificationPermission` holds the status, so localStorage can keep it. */
export const createFakeNotificationPermission = (storage = {}) => {
  const readStatus = () => storage.notificationPermission ?? 'undetermined';
  const permission = {
    /** What the user answers to the system prompt. */
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    setStatus: status => {
      storage.notificationPermission = status;
    },

    getStatus: async () => readStatus(),
    request: async () => {
      if (readStatus() === 'undetermined') {
        permission.setStatus(permission.promptAnswer);
      }
      return readStatus();
    },
    openSettings: async () => {
      permission.settingsOpenCount += 1;
    },
  };
  return permission;
};

export const createFakeBackgroundFetch = () => {
  let task;
  const backgroundFetch = {
    isScheduled: false,
    /** Resolves when the task has finished. */
    runScheduledTask: async () => {
      if (backgroundFetch.isScheduled) {
        await task();
      }
    },

    setTask: newTask => {
      task = newTask;
    },
    start: async () => {
      backgroundFetch.isScheduled = true;
    },
    stop: async () => {
      backgroundFetch.isScheduled = false;
    },
  };
  return backgroundFetch;
};

export const createFakeLocalNotifications = () => {
  let pressListener;
  const localNotifications = {
    channelNames: {},
    displayedNotifications: [],
    initialNotification: null,
    pressNotification: notification => pressListener(notification),

    createChannels: async namesByTopic => {
      localNotifications.channelNames = namesByTopic;
    },
    displayNotification: async notification => {
      localNotifications.displayedNotifications.push(notification);
    },
    onPress: listener => {
      pressListener = listener;
    },
    getInitialNotification: async () => localNotifications.initialNotification,
  };
  return localNotifications;
};
