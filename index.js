import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {buildConfig} from './src/config/buildConfig';
import {createRuntime} from './src/createRuntime';
import {createBackgroundFetch} from './src/services/native/backgroundFetch';
import {browser} from './src/services/native/browser';
import {createCrashReporter} from './src/services/native/crashReporter';
import {deviceInfo} from './src/services/native/deviceInfo';
import {fileStorage} from './src/services/native/fileStorage';
import {incomingLinks} from './src/services/native/incomingLinks';
import {keyValueStorage} from './src/services/native/keyValueStorage';
import {localNotifications} from './src/services/native/localNotifications';
import MultilineInput from './src/services/native/MultilineInput';
import {network} from './src/services/native/network';
import {notificationPermission} from './src/services/native/notificationPermission';
import {phoneLocale} from './src/services/native/phoneLocale';
import {photoLibrary} from './src/services/native/photoLibrary';
import {photoPicker} from './src/services/native/photoPicker';
import {shareSheet} from './src/services/native/shareSheet';
import {splashScreen} from './src/services/native/splashScreen';
import {systemAppearance} from './src/services/native/systemAppearance';
import TimePicker from './src/services/native/TimePicker';
import VideoPlayer from './src/services/native/VideoPlayer';
import {viewCapture} from './src/services/native/viewCapture';
import WebView from './src/services/native/WebView';
import {createPollingPushService} from './src/services/notifications/createPollingPushService';

const backgroundFetch = createBackgroundFetch();
const crashReporter = createCrashReporter();
const pushService = createPollingPushService({
  backgroundFetch,
  crashReporter,
  keyValueStorage,
  localNotifications,
  notificationPermission,
});

const adapters = {
  backgroundFetch,
  browser,
  crashReporter,
  deviceInfo,
  fileStorage,
  incomingLinks,
  keyValueStorage,
  localNotifications,
  MultilineInput,
  network,
  notificationPermission,
  phoneLocale,
  photoLibrary,
  photoPicker,
  pushService,
  shareSheet,
  splashScreen,
  systemAppearance,
  TimePicker,
  VideoPlayer,
  viewCapture,
  WebView,
};

const runtime = createRuntime({config: buildConfig, adapters});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => Root);
