import {displayNewNotifications} from '../../services/notifications/displayNewNotifications';
import {sendRequest} from '../api/sendRequest';
import {
  confirmedPrefsInvalidated,
  selectAreNotificationsOn,
  selectArePrefsConfirmed,
  selectDeviceId,
  selectDevicePrefs,
} from './notificationsSlice';
import {readPhoneSettings} from './notificationThunks';
import {syncPushRegistration} from './syncPushRegistration';
import {updateServerRegistration} from './updateServerRegistration';

/**
 * The server applies quiet hours and the language, so only a response that was
 * computed from the current preferences is displayed.
 */
const deliverNotifications =
  () =>
  async (dispatch, getState, {adapters}) => {
    const state = getState();
    if (!selectAreNotificationsOn(state) || !selectArePrefsConfirmed(state)) {
      return;
    }

    const prefs = selectDevicePrefs(state);
    const {data, error} = await dispatch(
      sendRequest({
        route: '/devices/{deviceId}/notifications',
        pathParams: {deviceId: selectDeviceId(state)},
        isSilent: true,
      }),
    );
    if (error?.code === 'device_not_found') {
      dispatch(confirmedPrefsInvalidated());
      await dispatch(updateServerRegistration());
    } else if (data && selectDevicePrefs(getState()) === prefs) {
      await displayNewNotifications(
        adapters,
        data.items.filter(({topic}) => prefs.topics[topic]),
      );
    }
  };

/** Brings the registration up to date, then displays what is due. It never rejects. */
export const pollNotifications =
  () =>
  async (dispatch, getState, {adapters, enqueueNotificationTask}) => {
    try {
      await dispatch(readPhoneSettings());
      await dispatch(syncPushRegistration());
      await enqueueNotificationTask(() => dispatch(deliverNotifications()));
    } catch (error) {
      adapters.crashReporter.recordError(error);
    }
  };
