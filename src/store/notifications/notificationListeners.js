import {connectivityChanged} from '../deviceSlice';
import {appForegrounded, appLaunched} from '../lifecycle';
import {
  confirmedPrefsInvalidated,
  consentChanged,
  notificationsSlice,
  selectDevicePrefs,
  selectOsPermission,
} from './notificationsSlice';
import {readPhoneSettings, requestOsPermission} from './notificationThunks';
import {syncPushRegistration} from './syncPushRegistration';

const handleLaunch = async (action, {dispatch, getState, extra}) => {
  if (extra.sliceStorage.hasReadFailed(notificationsSlice.name)) {
    // This skips the consent screen, whose answer could be neither stored nor sent.
    dispatch(consentChanged(false));
    return;
  }
  // Resending the preferences repairs a server that was restored from a backup.
  dispatch(confirmedPrefsInvalidated());
  dispatch(syncPushRegistration());

  // A backup restored to a new phone brings the consent but not the permission.
  await dispatch(readPhoneSettings());
  if (
    selectDevicePrefs(getState()).consent &&
    selectOsPermission(getState()) === 'undetermined'
  ) {
    await dispatch(requestOsPermission());
  }
};

export const notificationListeners = [
  {actionCreator: appLaunched, effect: handleLaunch},
  {
    actionCreator: appForegrounded,
    effect: async (action, {dispatch}) => {
      await dispatch(readPhoneSettings());
      await dispatch(syncPushRegistration());
    },
  },
  {
    predicate: (action, state, previousState) =>
      selectDevicePrefs(state) !== selectDevicePrefs(previousState) ||
      (connectivityChanged.match(action) && action.payload),
    effect: (action, {dispatch}) => dispatch(syncPushRegistration()),
  },
];
