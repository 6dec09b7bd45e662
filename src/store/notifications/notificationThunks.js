import {localeSettingsRead} from '../deviceSlice';
import {osPermissionRead} from './notificationsSlice';

export const requestOsPermission =
  () =>
  async (dispatch, getState, {adapters}) => {
    try {
      dispatch(
        osPermissionRead(await adapters.pushService.requestPermission()),
      );
    } catch (error) {
      // The permission stays undetermined, so the next launch requests it again.
      adapters.crashReporter.recordError(error);
    }
  };

/** Rereads the language, the time zone and the permission, which change without an event. */
export const readPhoneSettings =
  () =>
  async (dispatch, getState, {adapters}) => {
    const {phoneLocale, notificationPermission} = adapters;
    dispatch(localeSettingsRead(phoneLocale.readSettings()));
    dispatch(osPermissionRead(await notificationPermission.getStatus()));
  };
