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
    isReduceMotionEnabled: false,
  },
  reducers: {
    localeSettingsRead: (state, {payload}) => ({...state, ...payload}),
    connectivityChanged: (state, {payload}) => {
      state.isConnected = payload;
      if (payload) {
        state.networkSuccessCount += 1;
      }
    },
    requestSucceeded: state => {
      state.networkSuccessCount += 1;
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
    selectIsReduceMotionEnabled: state => state.isReduceMotionEnabled,
  },
});

export const {
  localeSettingsRead,
  connectivityChanged,
  requestSucceeded,
  reduceMotionChanged,
} = deviceSlice.actions;

export const {
  selectLanguageTags,
  selectTimeZone,
  selectUses24HourClock,
  selectIsConnected,
  selectNetworkSuccessCount,
  selectIsReduceMotionEnabled,
} = deviceSlice.selectors;

/** Dispatches `connectivityChanged` only for a change. */
export const updateConnectivity = isConnected => (dispatch, getState) => {
  if (isConnected !== selectIsConnected(getState())) {
    dispatch(connectivityChanged(isConnected));
  }
};
