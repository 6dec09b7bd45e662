import {createSlice} from '@reduxjs/toolkit';

/** What the operating system reports. It is not persisted. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    languageTags: [],
    timeZone: 'UTC',
    uses24HourClock: true,
    isConnected: true,
    isReduceMotionEnabled: false,
  },
  reducers: {
    localeSettingsRead: (state, {payload}) => ({...state, ...payload}),
    connectivityChanged: (state, {payload}) => {
      state.isConnected = payload;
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
    selectIsReduceMotionEnabled: state => state.isReduceMotionEnabled,
  },
});

export const {localeSettingsRead, connectivityChanged, reduceMotionChanged} =
  deviceSlice.actions;

export const {
  selectLanguageTags,
  selectTimeZone,
  selectUses24HourClock,
  selectIsConnected,
  selectIsReduceMotionEnabled,
} = deviceSlice.selectors;
