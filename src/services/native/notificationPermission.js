import {Linking, Platform} from 'react-native';
import notifee, {AuthorizationStatus} from 'react-native-notify-kit';

const STATUS_NAMES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const getStatusName = settings => STATUS_NAMES[settings.authorizationStatus];

export const notificationPermission = {
  getStatus: async () => getStatusName(await notifee.getNotificationSettings()),

  /** Shows the system prompt if the system still allows it, and resolves to the status. */
  request: async () => getStatusName(await notifee.requestPermission()),

  // openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),
};
