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

export const syncPushService =
  () =>
  async (dispatch, getState, {adapters, sliceStorage}) => {
    if (!hasUserChoice(getState(), sliceStorage)) {
      return;
    }
    const {crashReporter, deviceInfo, pushService} = adapters;
    try {
      const deviceId = await deviceInfo.getDeviceId();
      const {consent, topics, lang} = selectDevicePrefs(getState());
      if (consent) {
        await pushService.register(deviceId, topics, lang);
      } else {
        await pushService.unregister();
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  };

const syncServer =
  () =>
  async (dispatch, getState, {sliceStorage, enqueueNotificationTask}) => {
    if (hasUserChoice(getState(), sliceStorage)) {
      await enqueueNotificationTask(() => dispatch(updateServerRegistration()));
    }
  };

/**
 * Applies the current preferences to the PushService and the server. Only the
 * requests are queued, so that a slow one never delays a change on the phone.
 */
export const syncPushRegistration = () => dispatch =>
  Promise.all([dispatch(syncPushService()), dispatch(syncServer())]);
