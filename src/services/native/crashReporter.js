import {TurboModuleRegistry} from 'react-native';

const DISABLED_REPORTER = {recordError: () => {}};

/** Reports nothing in a build that has no Firebase configuration file. */
export const createCrashReporter = () => {
  // Such a build does not link Firebase, and requiring it would be a fatal error.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return DISABLED_REPORTER;
  }
  const {getApps} = require('@react-native-firebase/app');
  if (getApps().length === 0) {
    return DISABLED_REPORTER;
  }
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  // This call installs the handlers for uncaught errors.
  const crashlytics = getCrashlytics();
  return {
    /** Crashlytics groups errors by stack. `groupName` becomes the top frame. */
    recordError: (error, groupName) =>
      recordError(crashlytics, error, groupName),
  };
};
