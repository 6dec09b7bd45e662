// Runs the real adapter and the real JavaScript of react-native-webview, and
// replaces only the native view. Events follow RNCWebViewImpl.m on iOS and
// RNCWebViewClient.java on Android.
import {act, screen} from '@testing-library/react-native';
import maxBy from 'lodash-es/maxBy';
import {Linking, Platform} from 'react-native';
import WebView from '../../src/services/native/WebView';
import {nativeCalls} from './FakeNativeWebView';

// Metro bundles the package's sources; Jest would resolve its compiled copy.
jest.mock('react-native-webview', () => require('react-native-webview/src'));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('./FakeNativeWebView').default,
  Commands: require('./FakeNativeWebView').nativeCalls,
}));
jest.mock(
  'react-native-webview/src/NativeRNCWebViewModule',
  () => require('./FakeNativeWebView').nativeCalls,
);

const isIos = Platform.OS === 'ios';

/** Call it after `setUpTestApp`. */
export const setUpNativeWebView = app =>
  beforeEach(() => {
    app.adapters.WebView = WebView;
    Object.values(nativeCalls).forEach(mock => mock.mockClear());
    Linking.openURL.mockReset();
  });

/** The view that mounted last, also when it is covered or on another screen. */
export const getNativeView = () =>
  maxBy(
    screen.getAllByTestId('native-web-view', {includeHiddenElements: true}),
    view => view.props.mountIndex,
  );

/** The URLs that the app, as opposed to the page, has loaded in any view. */
export const getLoadedUrls = () => nativeCalls.loadSource.mock.calls.flat();

export const emitNativeEvent = (name, nativeEvent) =>
  act(async () =>
    getNativeView().props[name]({
      nativeEvent,
      persist: () => {},
      isDefaultPrevented: () => false,
    }),
  );

/** Returns whether the navigation may proceed. */
export const requestNavigation = async (url, iosFields) => {
  await emitNativeEvent('onShouldStartLoadWithRequest', {
    url,
    lockIdentifier: 1,
    ...(isIos && {isTopFrame: true, navigationType: 'click', ...iosFields}),
  });
  return nativeCalls.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
};

export const openWindow = targetUrl =>
  emitNativeEvent('onOpenWindow', {targetUrl});

export const finishLoad = async (url, {canGoBack = false} = {}) => {
  await emitNativeEvent('onLoadingStart', {url, canGoBack});
  await emitNativeEvent('onLoadingProgress', {url, canGoBack, progress: 1});
  await emitNativeEvent('onLoadingFinish', {url, canGoBack});
};

/** `previousUrl` is the view's only page so far, if it has one. */
export const failLoad = async (url, {previousUrl = ''} = {}) => {
  const page = isIos
    ? {url: previousUrl, canGoBack: false}
    : {url, canGoBack: previousUrl !== ''};
  await emitNativeEvent(isIos ? 'onLoadingStart' : 'onLoadingFinish', {
    ...page,
    url,
  });
  await emitNativeEvent('onLoadingError', {...page, code: -2});
  await emitNativeEvent('onLoadingProgress', {...page, progress: 1});
};

export const receiveHttpError = async (url, statusCode) => {
  await emitNativeEvent('onHttpError', {url, statusCode});
  await finishLoad(url);
};

export const terminateRenderer = () =>
  emitNativeEvent(
    isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone',
    {},
  );
