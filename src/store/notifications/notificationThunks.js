import {sendRequest} from '../api/sendRequest';
import {localeSettingsRead} from '../deviceSlice';
import {
  confirmedPrefsInvalidated,
  osPermissionRead,
  selectAreNotificationsOn,
  selectArePrefsConfirmed,
  selectDevicePrefs,
} from './notificationsSlice';
import {syncServer} from './syncPushRegistration';

export const requestOsPermission =
  () =>
  async (dispatch, getState, {pushService, adapters}) => {
    try {
      dispatch(osPermissionRead(await pushService.requestPermission()));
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

/**
 * Resolves to the notifications that the phone may display now. The server
 * applies quiet hours and the language, so only a response that was computed
 * from the current preferences counts.
 */
export const fetchNotifications = deviceId => async (dispatch, getState) => {
  await dispatch(syncServer());
  const requestState = getState();
  if (
    !selectAreNotificationsOn(requestState) ||
    !selectArePrefsConfirmed(requestState)
  ) {
    return [];
  }

  const {data, error} = await dispatch(
    sendRequest({
      route: '/devices/{deviceId}/notifications',
      pathParams: {deviceId},
      isSilent: true,
    }),
  );
  if (error?.code === 'device_not_found') {
    dispatch(confirmedPrefsInvalidated());
    await dispatch(syncServer());
  }
  const havePrefsChanged =
    selectDevicePrefs(getState()) !== selectDevicePrefs(requestState);
  return error || havePrefsChanged ? [] : data.items;
};
