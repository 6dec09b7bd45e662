import {REHYDRATE} from 'redux-persist';
import {connectivityChanged, serverRecovered} from '../deviceSlice';
import {appForegrounded, appLaunched} from '../lifecycle';
import {
  confirmedPrefsInvalidated,
  consentChanged,
  notificationsSlice,
  selectDevicePrefs,
  selectOsPermission,
} from './notificationsSlice';
import {readPhoneSettings, requestOsPermission} from './notificationThunks';
import {pollNotifications} from './pollNotifications';
import {syncPushRegistration} from './syncPushRegistration';

const handleLaunch = async (action, {dispatch, getState, extra}) => {
  if (extra.sliceStorage.hasReadFailed(notificationsSlice.name)) {
    // This skips the consent screen, whose answer could be neither stored nor sent.
    dispatch(consentChanged(false));
    return;
  }
  // Resending the preferences repairs a server that was restored from a backup.
  dispatch(confirmedPrefsInvalidated());
  dispatch(pollNotifications());

  // A backup restored to a new phone brings the consent but not the permission.
  await dispatch(readPhoneSettings());
  if (
    selectDevicePrefs(getState()).consent &&
    selectOsPermission(getState()) === 'undetermined'
  ) {
    await dispatch(requestOsPermission());
  }
};

// Slices are rehydrated one by one, so the chosen language may still be missing.
const havePrefsChanged = (action, state, previousState) =>
  action.type !== REHYDRATE &&
  selectDevicePrefs(state) !== selectDevicePrefs(previousState);

export const notificationListeners = [
  {actionCreator: appLaunched, effect: handleLaunch},
  {
    actionCreator: appForegrounded,
    effect: (action, {dispatch}) => dispatch(pollNotifications()),
  },
  {
    predicate: (action, state, previousState) =>
      havePrefsChanged(action, state, previousState) ||
      serverRecovered.match(action) ||
      (connectivityChanged.match(action) && action.payload),
    effect: (action, {dispatch}) => dispatch(syncPushRegistration()),
  },
];
