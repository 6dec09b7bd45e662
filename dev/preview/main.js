import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {createRuntime} from '../../src/createRuntime';
import {fileStorage, keyValueStorage} from './adapters/storage';
import * as studioAdapters from './adapters/studio';
import * as systemAdapters from './adapters/system';
import VideoPlayer from './adapters/VideoPlayer';
import WebView from './adapters/WebView';
import {installFonts} from './installFonts';
import {previewConfig} from './previewConfig';

const runtime = createRuntime({
  config: previewConfig,
  adapters: {
    ...systemAdapters,
    ...studioAdapters,
    fileStorage,
    keyValueStorage,
    VideoPlayer,
    WebView,
  },
});

const Root = () => <App runtime={runtime} />;

installFonts();
AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
