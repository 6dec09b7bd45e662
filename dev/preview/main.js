import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createRuntime} from '../../src/createRuntime';
import {createPollingPushService} from '../../src/services/notifications/createPollingPushService';
import * as notificationAdapters from './adapters/notifications';
import {fileStorage, keyValueStorage} from './adapters/storage';
import * as studioAdapters from './adapters/studio';
import * as systemAdapters from './adapters/system';
import TimePicker from './adapters/TimePicker';
import VideoPlayer from './adapters/VideoPlayer';
import WebView from './adapters/WebView';
import {installFonts} from './installFonts';
import {mountNotificationPanel} from './NotificationPanel';
import {previewConfig} from './previewConfig';

const adapters = {
  ...systemAdapters,
  ...studioAdapters,
  ...notificationAdapters,
  fileStorage,
  keyValueStorage,
  pushService: createPollingPushService({
    ...notificationAdapters,
    crashReporter: systemAdapters.crashReporter,
    keyValueStorage,
  }),
  TimePicker,
  VideoPlayer,
  WebView,
};

const runtime = createRuntime({config: previewConfig, adapters});

const Root = () => <App runtime={runtime} />;

// For the browser console and the end-to-end tests.
window.phone = notificationAdapters;

installFonts();
mountNotificationPanel(runtime.i18n);
AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
