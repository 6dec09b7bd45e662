import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {buildConfig} from './src/config/buildConfig';
import {createRuntime} from './src/createRuntime';
import {browser} from './src/services/native/browser';
import {createCrashReporter} from './src/services/native/crashReporter';
import {deviceInfo} from './src/services/native/deviceInfo';
import {fileStorage} from './src/services/native/fileStorage';
import {keyValueStorage} from './src/services/native/keyValueStorage';
import {network} from './src/services/native/network';
import {phoneLocale} from './src/services/native/phoneLocale';
import {shareSheet} from './src/services/native/shareSheet';
import {splashScreen} from './src/services/native/splashScreen';
import VideoPlayer from './src/services/native/VideoPlayer';

const runtime = createRuntime({
  config: buildConfig,
  adapters: {
    browser,
    crashReporter: createCrashReporter(),
    deviceInfo,
    fileStorage,
    keyValueStorage,
    network,
    phoneLocale,
    shareSheet,
    splashScreen,
    VideoPlayer,
  },
});

const Root = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => Root);
