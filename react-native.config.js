const {existsSync} = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/Tilia/GoogleService-Info.plist',
};

// `null` disables autolinking. Crashlytics fails the build without its file.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, filePath]) => !existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms},
    '@react-native-firebase/crashlytics': {platforms},
  },
};
