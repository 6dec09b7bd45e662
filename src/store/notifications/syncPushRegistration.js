import {
  notificationsSlice,
  selectDevicePrefs,
  selectIsConsentAnswered,
} from './notificationsSlice';
import {updateServerRegistration} from './updateServerRegistration';

/** False while the state holds defaults, which must never replace a registration. */
const hasUserChoice = (state, sliceStorage) =>
  selectIsConsentAnswered(state) &&
  !sliceStorage.hasReadFailed(notificationsSlice.name);

const updatePushService =
  () =>
  async (dispatch, getState, {pushService, adapters}) => {
    const {consent, topics, lang} = selectDevicePrefs(getState());
    if (consent) {
      const deviceId = await adapters.deviceInfo.getDeviceId();
      await pushService.register(deviceId, topics, lang);
    } else {
      await pushService.unregister();
    }
  };

export const syncPushService =
  () =>
  async (dispatch, getState, {sliceStorage, syncRunners, adapters}) => {
    if (hasUserChoice(getState(), sliceStorage)) {
      await syncRunners
        .runPushServiceTask(() => dispatch(updatePushService()))
        .catch(error => adapters.crashReporter.recordError(error));
    }
  };

export const syncServer =
  () =>
  async (dispatch, getState, {sliceStorage, syncRunners}) => {
    if (hasUserChoice(getState(), sliceStorage)) {
      await syncRunners.runServerTask(() =>
        dispatch(updateServerRegistration()),
      );
    }
  };

/**
 * Applies the current preferences to the PushService and the server. Each is
 * serialized separately, so that a slow request never delays a change on the phone.
 */
export const syncPushRegistration = () => dispatch =>
  Promise.all([dispatch(syncPushService()), dispatch(syncServer())]);
