import {createSelector, createSlice} from '@reduxjs/toolkit';
import isEqual from 'lodash-es/isEqual';
import {selectTimeZone} from '../deviceSlice';
import {selectLanguage} from '../settingsSlice';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    isConsentAnswered: false,
    /** 'undetermined', 'granted' or 'denied'. */
    osPermission: 'undetermined',
    prefs: {
      consent: false,
      topics: {news: true, events: true, advice: true},
      quietEnabled: false,
      quietStart: '22:00',
      quietEnd: '07:00',
    },
    /** Set while the server may hold a registration made by this installation. */
    deviceId: null,
    /** The DevicePrefs that the server is known to hold, or null when unknown. */
    confirmedPrefs: null,
    /** The `kind` of the ApiFailure that ended the last sync, or null. */
    syncFailureKind: null,
  },
  reducers: {
    consentChanged: (state, {payload}) => {
      state.isConsentAnswered = true;
      state.prefs.consent = payload;
    },
    topicToggled: ({prefs}, {payload: topic}) => {
      prefs.topics[topic] = !prefs.topics[topic];
    },
    quietHoursToggled: ({prefs}) => {
      prefs.quietEnabled = !prefs.quietEnabled;
    },
    quietTimesChanged: ({prefs}, {payload: {quietStart, quietEnd}}) => {
      prefs.quietStart = quietStart;
      prefs.quietEnd = quietEnd;
    },
    osPermissionRead: (state, {payload}) => {
      state.osPermission = payload;
    },
    deviceIdChanged: (state, {payload}) => {
      state.deviceId = payload;
    },
    prefsConfirmed: (state, {payload}) => {
      state.confirmedPrefs = payload;
    },
    confirmedPrefsInvalidated: state => {
      state.confirmedPrefs = null;
    },
    syncFinished: (state, {payload: failure}) => {
      state.syncFailureKind = failure?.kind ?? null;
    },
  },
  selectors: {
    selectIsConsentAnswered: state => state.isConsentAnswered,
    selectOsPermission: state => state.osPermission,
    selectNotificationPrefs: state => state.prefs,
    selectAreNotificationsOn: state =>
      state.prefs.consent && state.osPermission === 'granted',
    selectDeviceId: state => state.deviceId,
    selectConfirmedPrefs: state => state.confirmedPrefs,
    selectSyncFailureKind: state => state.syncFailureKind,
  },
});

export const {
  consentChanged,
  topicToggled,
  quietHoursToggled,
  quietTimesChanged,
  osPermissionRead,
  deviceIdChanged,
  prefsConfirmed,
  confirmedPrefsInvalidated,
  syncFinished,
} = notificationsSlice.actions;

export const {
  selectIsConsentAnswered,
  selectOsPermission,
  selectNotificationPrefs,
  selectAreNotificationsOn,
  selectDeviceId,
  selectSyncFailureKind,
} = notificationsSlice.selectors;

/** @type {(state: object) => import('../../services/api/types').DevicePrefs} */
export const selectDevicePrefs = createSelector(
  [selectNotificationPrefs, selectLanguage, selectTimeZone],
  (prefs, lang, timeZone) => ({...prefs, lang, timeZone}),
);

export const selectArePrefsConfirmed = state =>
  isEqual(
    selectDevicePrefs(state),
    notificationsSlice.selectors.selectConfirmedPrefs(state),
  );
