import {AppState} from 'react-native';
import {createSerialRunner} from '../../utils/createSerialRunner';
import {translateTopics} from '../../utils/translateTopics';
import {createOpenEvents} from './createOpenEvents';
import {displayNewNotifications} from './displayNewNotifications';

/**
 * @typedef {object} PushService
 * @property {() => Promise<'undetermined' | 'granted' | 'denied'>} requestPermission
 * @property {(deviceId: string, topics: import('../api/types').DevicePrefs['topics'], lang: string) => Promise<void>} register
 *   Idempotent. A later call replaces the topics and the language.
 * @property {() => Promise<void>} unregister Idempotent.
 * @property {(callback: (target: {topic: string, contentId: string}) => void) => () => void} onOpen
 *   Also reports a tap that preceded the call. Returns the function that unsubscribes.
 */

/**
 * The PushService without a vendor: it fetches the device's notifications, in
 * the background and on foreground, and displays them as local notifications.
 *
 * @param {object} adapters
 * @param {import('../../createRuntime').PushServiceContext} context
 * @returns {PushService}
 */
export const createPollingPushService = (
  adapters,
  {i18n, refreshRegistration, fetchNotifications},
) => {
  const {
    backgroundFetch,
    crashReporter,
    localNotifications,
    notificationPermission,
  } = adapters;
  const runSerially = createSerialRunner();
  let registration = null;
  let appStateSubscription = null;

  const deliverNotifications = async () => {
    // In a process that the system started for this task, this calls `register`.
    await refreshRegistration();
    if (registration) {
      const notifications = await fetchNotifications(registration.deviceId);
      await displayNewNotifications(
        adapters,
        notifications.filter(({topic}) => registration?.topics[topic]),
      );
    }
  };

  const pollServer = () =>
    runSerially(deliverNotifications).catch(error =>
      crashReporter.recordError(error),
    );

  const pollServerIfActive = appState => {
    if (appState === 'active') {
      pollServer();
    }
  };

  backgroundFetch.setTask(pollServer);

  return {
    requestPermission: () => notificationPermission.request(),

    register: async (deviceId, topics, lang) => {
      registration = {deviceId, topics};
      await localNotifications.createChannels(
        translateTopics(i18n.getFixedT(lang)),
      );
      await backgroundFetch.start();
      if (!appStateSubscription) {
        appStateSubscription = AppState.addEventListener(
          'change',
          pollServerIfActive,
        );
        pollServerIfActive(AppState.currentState);
      }
    },

    unregister: async () => {
      registration = null;
      appStateSubscription?.remove();
      appStateSubscription = null;
      await backgroundFetch.stop();
    },

    onOpen: createOpenEvents(localNotifications).subscribe,
  };
};
