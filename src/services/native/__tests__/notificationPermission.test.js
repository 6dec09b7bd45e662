import {Linking, Platform} from 'react-native';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';
import {notificationPermission} from '../notificationPermission';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reads %s as "%s"', async (libraryStatus, expectedStatus) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[libraryStatus],
  });

  expect(await notificationPermission.getStatus()).toBe(expectedStatus);
});

it('resolves a request to the result of the system prompt', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await notificationPermission.request()).toBe('denied');
});

it("opens the platform's settings for the app", async () => {
  await notificationPermission.openSettings();

  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: notifee.openNotificationSettings,
    }),
  ).toHaveBeenCalled();
});
