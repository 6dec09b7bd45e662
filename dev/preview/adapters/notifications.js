import {
  createFakeBackgroundFetch,
  createFakeLocalNotifications,
  createFakeNotificationPermission,
} from '../../fakes/fakeNotificationAdapters';

export const backgroundFetch = createFakeBackgroundFetch();

export const localNotifications = createFakeLocalNotifications();

export const notificationPermission =
  createFakeNotificationPermission(localStorage);
