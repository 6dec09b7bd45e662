import {useRef} from 'react';
import {Platform} from 'react-native';
import {WebView as NativeWebView} from 'react-native-webview';
import {isWebUrl} from '../../utils/urls';

/**
 * @typedef {object} NavigationRequest
 * @property {string} url
 * @property {boolean} [isNewWindow] From `target="_blank"` or `window.open`.
 * @property {boolean} [isSubframe] Only iOS reports it.
 * @property {boolean} [isFormResubmission] Only iOS reports it; Android rejects these itself.
 */

/**
 * @typedef {object} WebViewProps
 * @property {import('react').Ref<{goBack: () => void, reload: () => void}>} ref
 * @property {{url: string, sequenceNumber: number}} source Each increment of
 *   `sequenceNumber` loads `url`, unless it is the current page.
 * @property {{started: string, denied: string}} downloadMessages Android's toasts.
 * @property {(request: NavigationRequest) => boolean} onRequest
 *   Returns whether the navigation proceeds. Android waits 250 ms, then proceeds.
 * @property {(page: {url: ?string, canGoBack: boolean}) => void} onNavigate
 * @property {(progress: number) => void} onProgress From 0 to 1.
 * @property {(failure: {url: string, isPreviousPageKept: boolean}) => void} onError
 * @property {(response: {url: string, statusCode: number}) => void} onHttpError
 * @property {() => void} onTerminate The renderer is gone, and the view is unusable.
 */

// The library passes any other URL to Linking itself, and logs it on failure.
const ALL_ORIGINS = ['*'];

const renderNothing = () => null;

// The native view ignores an unchanged `source`. Naming the default method on
// every other request changes the prop and keeps the request the same.
const buildNativeSource = ({url, sequenceNumber}) =>
  sequenceNumber % 2 === 0 ? {uri: url} : {uri: url, method: 'GET'};

// Before iOS 16, Apple Pay needs the library to omit its pushState script.
const isApplePayModeRequired = () =>
  Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 16;

/**
 * Uses the system's persistent cookie store. `incognito` would erase it, and
 * `sharedCookiesEnabled` would restore deleted cookies and expose them to the app.
 *
 * @param {WebViewProps} props
 */
const WebView = ({
  ref,
  source,
  downloadMessages,
  onRequest,
  onNavigate,
  onProgress,
  onError,
  onHttpError,
  onTerminate,
}) => {
  const startedUrlRef = useRef(source.url);

  const handleRequest = ({url, isTopFrame, navigationType}) =>
    onRequest({
      url,
      isSubframe: Platform.OS === 'ios' && !isTopFrame,
      isFormResubmission: navigationType === 'formresubmit',
    });

  const handleLoadStart = ({nativeEvent}) => {
    startedUrlRef.current = nativeEvent.url;
  };

  // Only this event restores the URL after iOS cancels a navigation.
  const handleProgress = ({nativeEvent}) => {
    onNavigate(nativeEvent);
    onProgress(nativeEvent.progress);
  };

  // iOS stays on the previous page and reports its URL. Android replaces the page.
  const handleError = ({nativeEvent: {url}}) =>
    onError(
      Platform.OS === 'ios'
        ? {url: startedUrlRef.current, isPreviousPageKept: isWebUrl(url)}
        : {url, isPreviousPageKept: false},
    );

  return (
    <NativeWebView
      ref={ref}
      source={buildNativeSource(source)}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleRequest}
      onOpenWindow={({nativeEvent}) =>
        onRequest({url: nativeEvent.targetUrl, isNewWindow: true})
      }
      onNavigationStateChange={onNavigate}
      onLoadStart={handleLoadStart}
      onLoadProgress={handleProgress}
      onError={handleError}
      onHttpError={({nativeEvent}) => onHttpError(nativeEvent)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      renderLoading={renderNothing}
      renderError={renderNothing}
      paymentRequestEnabled
      enableApplePay={isApplePayModeRequired()}
      downloadingMessage={downloadMessages.started}
      lackPermissionToDownloadMessage={downloadMessages.denied}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      decelerationRate="normal"
    />
  );
};

export default WebView;
