import {createBufferedEvent} from '../../fakes/createBufferedEvent';
import {
  createFakeBackgroundFetch,
  createFakeLocalNotifications,
  createFakeNotificationPermission,
} from '../../fakes/fakeNotificationAdapters';

export const backgroundFetch = createFakeBackgroundFetch();

export const incomingLinks = createBufferedEvent();

export const localNotifications = createFakeLocalNotifications();

export const notificationPermission =
  createFakeNotificationPermission(localStorage);
