import {setupListeners} from '@reduxjs/toolkit/query/react';
import {AccessibilityInfo, AppState} from 'react-native';
import {
  localeSettingsRead,
  reduceMotionChanged,
  updateConnectivity,
} from './deviceSlice';
import {appForegrounded} from './lifecycle';

/** Forwards operating system events to the store. Returns the function that stops it. */
export const subscribeToDevice =
  () =>
  (dispatch, getState, {adapters}) =>
    setupListeners(dispatch, (_, {onFocus}) => {
      const handleConnectivity = isConnected =>
        dispatch(updateConnectivity(isConnected));

      const handleAppState = async appState => {
        if (appState === 'active') {
          dispatch(localeSettingsRead(adapters.phoneLocale.readSettings()));
          // It precedes the requests below, whose responses correct a wrong report.
          await adapters.network.refresh();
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
