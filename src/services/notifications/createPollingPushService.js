import {createI18n} from '../../i18n/createI18n';
import {translateTopics} from '../../utils/translateTopics';
import {createOpenEvents} from './createOpenEvents';

/**
 * Calls of `register` and `unregister` can overlap, and the last one decides.
 *
 * @typedef {object} PushService
 * @property {() => Promise<'undetermined' | 'granted' | 'denied'>} requestPermission
 * @property {(deviceId: string, topics: import('../api/types').DevicePrefs['topics'], lang: string) => Promise<void>} register
 *   Idempotent. A later call replaces the topics and the language.
 * @property {() => Promise<void>} unregister Idempotent.
 * @property {(callback: (target: {topic: string, contentId: string}) => void) => () => void} onOpen
 *   Also reports a tap that preceded the call. Returns the function that unsubscribes.
 */

/**
 * The PushService without a vendor. Registering schedules the background fetch,
 * whose task is the store's `pollNotifications`.
 *
 * @returns {PushService}
 */
export const createPollingPushService = ({
  backgroundFetch,
  crashReporter,
  keyValueStorage,
  localNotifications,
  notificationPermission,
}) => {
  const i18n = createI18n();

  return {
    requestPermission: () => notificationPermission.request(),

    register: async (deviceId, topics, lang) => {
      i18n.changeLanguage(lang);
      await Promise.all([
        localNotifications.createChannels(translateTopics(i18n.t)),
        backgroundFetch.start(),
      ]);
    },

    unregister: () => backgroundFetch.stop(),

    onOpen: createOpenEvents({
      crashReporter,
      keyValueStorage,
      localNotifications,
    }).subscribe,
  };
};
