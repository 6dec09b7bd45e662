import {createBufferedEvent} from './createBufferedEvent';

/**
 * A PushService that displays nothing. `calls` holds `[methodName, ...args]` for
 * each call, and `emitOpen` acts as a tap on a notification.
 */
export const createFakePushService = notificationPermission => {
  const calls = [];
  const openEvent = createBufferedEvent();

  return {
    calls,
    emitOpen: openEvent.emit,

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
    onOpen: openEvent.subscribe,
  };
};
