/**
 * A PushService that displays nothing. `calls` holds `[methodName, ...args]` for
 * each call, and `emitOpen` acts as a tap on a notification.
 */
export const createFakePushService = notificationPermission => {
  const calls = [];
  const pendingTargets = [];
  const queueTarget = target => pendingTargets.push(target);
  let handleOpen = queueTarget;

  return {
    calls,
    emitOpen: target => handleOpen(target),

    requestPermission: () => {
      calls.push(['requestPermission']);
      return notificationPermission.request();
    },
    register: async (deviceId, topics, lang) => {
      calls.push(['register', deviceId, topics, lang]);
    },
    unregister: async () => {
      calls.push(['unregister']);
    },
    onOpen: callback => {
      handleOpen = callback;
      pendingTargets.splice(0).forEach(target => callback(target));
      return () => {
        handleOpen = queueTarget;
      };
    },
  };
};
