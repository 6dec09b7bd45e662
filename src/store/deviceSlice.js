import {createSlice} from '@reduxjs/toolkit';

/** The phone's settings and connectivity. It is not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    languageTags: [],
    timeZone: 'UTC',
    uses24HourClock: true,
    isConnected: true,
    /** Counts reconnects and successful requests. Failed media load again when it changes. */
    networkSuccessCount: 0,
    /** A request found the server unreachable, and nothing has repeated it yet. */
    isRecoveryPending: false,
    isReduceMotionEnabled: false,
  },
  reducers: {
    localeSettingsRead: (state, {payload}) => ({...state, ...payload}),
    connectivityChanged: (state, {payload}) => {
      state.isConnected = payload;
      if (payload) {
        state.networkSuccessCount += 1;
        state.isRecoveryPending = false;
      }
    },
    requestSucceeded: state => {
      state.networkSuccessCount += 1;
    },
    requestFailed: (state, {payload: failure}) => {
      state.isRecoveryPending ||= failure.kind === 'unreachable';
    },
    /** The server responds after an outage. Its listeners repeat what failed. */
    serverRecovered: state => {
      state.isRecoveryPending = false;
    },
    reduceMotionChanged: (state, {payload}) => {
      state.isReduceMotionEnabled = payload;
    },
  },
  selectors: {
    selectLanguageTags: state => state.languageTags,
    selectTimeZone: state => state.timeZone,
    selectUses24HourClock: state => state.uses24HourClock,
    selectIsConnected: state => state.isConnected,
    selectNetworkSuccessCount: state => state.networkSuccessCount,
    selectIsRecoveryPending: state => state.isRecoveryPending,
    selectIsReduceMotionEnabled: state => state.isReduceMotionEnabled,
  },
});

export const {
  localeSettingsRead,
  connectivityChanged,
  requestSucceeded,
  requestFailed,
  serverRecovered,
  reduceMotionChanged,
} = deviceSlice.actions;

export const {
  selectLanguageTags,
  selectTimeZone,
  selectUses24HourClock,
  selectIsConnected,
  selectNetworkSuccessCount,
  selectIsRecoveryPending,
  selectIsReduceMotionEnabled,
} = deviceSlice.selectors;

/** Dispatches `connectivityChanged` only for a change. */
export const updateConnectivity = isConnected => (dispatch, getState) => {
  if (isConnected !== selectIsConnected(getState())) {
    dispatch(connectivityChanged(isConnected));
  }
};
