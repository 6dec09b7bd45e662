// Each private thunk resolves to the failure of its request, or to undefined.
import {sendRequest} from '../api/sendRequest';
import {
  confirmedPrefsInvalidated,
  deviceIdChanged,
  prefsConfirmed,
  selectArePrefsConfirmed,
  selectDeviceId,
  selectDevicePrefs,
  syncFinished,
} from './notificationsSlice';

const sendDeviceRequest = (deviceId, request) => async dispatch => {
  // A request whose response is lost may still have changed the server.
  dispatch(confirmedPrefsInvalidated());
  const {error} = await dispatch(
    sendRequest({...request, pathParams: {deviceId}, isSilent: true}),
  );
  return error;
};

/**
 * Deletes the registration when consent is withdrawn, and also when it is given:
 * the device ID survives reinstallation, and the registration of an earlier
 * installation would replay its notifications.
 */
const applyConsentChange = deviceId => async (dispatch, getState) => {
  const expectedId = selectDevicePrefs(getState()).consent ? deviceId : null;
  if (selectDeviceId(getState()) === expectedId) {
    return undefined;
  }
  const failure = await dispatch(
    sendDeviceRequest(deviceId, {
      method: 'DELETE',
      route: '/devices/{deviceId}',
    }),
  );
  if (!failure) {
    dispatch(deviceIdChanged(expectedId));
  }
  return failure;
};

const uploadPrefs = () => async (dispatch, getState) => {
  const deviceId = selectDeviceId(getState());
  const prefs = selectDevicePrefs(getState());
  if (!deviceId || !prefs.consent || selectArePrefsConfirmed(getState())) {
    return undefined;
  }
  const failure = await dispatch(
    sendDeviceRequest(deviceId, {
      method: 'PUT',
      route: '/devices/{deviceId}/prefs',
      body: prefs,
    }),
  );
  if (!failure) {
    dispatch(prefsConfirmed(prefs));
  }
  return failure;
};

/** Sends only the requests that are needed, and none before consent. */
export const updateServerRegistration =
  () =>
  async (dispatch, getState, {adapters}) => {
    const deviceId = await adapters.deviceInfo.getDeviceId();
    const failure =
      (await dispatch(applyConsentChange(deviceId))) ??
      (await dispatch(uploadPrefs()));
    dispatch(syncFinished(failure));
  };
