import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AccessibilityInfo, AppState} from 'react-native';
import {
  connectivityChanged,
  localeSettingsRead,
  reduceMotionChanged,
  selectIsConnected,
} from './deviceSlice';
import {appForegrounded} from './lifecycle';

/** Forwards operating system events to the store. Returns the function that stops it. */
export const subscribeToDevice =
  () =>
  (dispatch, getState, {adapters}) =>
    setupListeners(dispatch, (_, {onFocus, onOnline, onOffline}) => {
      const handleConnectivity = isConnected => {
        if (isConnected !== selectIsConnected(getState())) {
          dispatch(connectivityChanged(isConnected));
          dispatch(isConnected ? onOnline() : onOffline());
        }
      };

      const handleAppState = appState => {
        if (appState === 'active') {
          dispatch(localeSettingsRead(adapters.phoneLocale.readSettings()));
          dispatch(appForegrounded());
          dispatch(onFocus());
        }
      };

      const handleReduceMotion = isEnabled =>
        dispatch(reduceMotionChanged(isEnabled));

      AccessibilityInfo.isReduceMotionEnabled().then(handleReduceMotion);
      const subscriptions = [
        {remove: adapters.network.subscribe(handleConnectivity)},
        AppState.addEventListener('change', handleAppState),
        AccessibilityInfo.addEventListener(
          'reduceMotionChanged',
          handleReduceMotion,
        ),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    });
