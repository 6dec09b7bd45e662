// Runs the real adapter over what SceneDelegate.swift and MainActivity.kt do with a link.
import omitBy from 'lodash-es/omitBy';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import {incomingLinks} from '../../src/services/native/incomingLinks';
import {emitDeviceEvent} from './deviceEvents';

const userDefaults = {};
let intentUrl = null;

NativeModules.SettingsManager = {
  getConstants: () => ({settings: {...userDefaults}}),
  // RCTTurboModule.mm omits the null properties of an argument.
  setValues: values =>
    Object.assign(
      userDefaults,
      omitBy(values, value => value === null),
    ),
};

/** Call it after `setUpTestApp`. */
export const setUpNativeLinks = app =>
  beforeEach(() => {
    app.adapters.incomingLinks = incomingLinks;
    intentUrl = null;
    Linking.getInitialURL.mockImplementation(async () => intentUrl);
    Linking.addEventListener.mockImplementation((eventName, listener) =>
      DeviceEventEmitter.addListener(eventName, listener),
    );
  });

/** iOS reports all of UserDefaults whenever any value changes. */
export const changeUserDefaults = values =>
  emitDeviceEvent('settingsUpdated', {
    ...Object.assign(userDefaults, values),
  });

/** The user taps `url` in another app, whether or not Tilia is running. */
export const receiveLink = async url => {
  if (Platform.OS === 'ios') {
    await changeUserDefaults({pendingLinkUrl: url});
  } else {
    intentUrl = url;
    await emitDeviceEvent('url', {url});
  }
};
