import {useEffect, useReducer, useRef} from 'react';
import {joinUrl} from '../../utils/urls';
import {
  createPageState,
  failureDismissed,
  loadFailed,
  loadTimedOut,
  navigated,
  pageSlice,
  progressChanged,
  rendererTerminated,
  restartRequested,
  selectDisplayedUrl,
  urlRequested,
} from './pageSlice';
import {useNavigationPolicy} from './useNavigationPolicy';

// A 4xx page stays visible: it is the site's own explanation or sign-in form.
const MIN_FAILURE_STATUS_CODE = 500;
const RESPONSE_TIMEOUT_MS = 15_000;

// The web view reports a bare origin with a trailing slash.
const isSameUrl = (first, second) =>
  joinUrl(first, '/') === joinUrl(second, '/');

/**
 * The state and the commands of one web view. It ignores connectivity, because
 * reloading or covering a loaded page could repeat or lose a payment.
 */
export const useWebPage = ({homeUrl, linkUrl}) => {
  const webViewRef = useRef(null);
  const previousLinkUrlRef = useRef(linkUrl);
  const [state, dispatch] = useReducer(
    pageSlice.reducer,
    linkUrl ?? homeUrl,
    createPageState,
  );
  const {failure, firstUrl, hasContent, hasHistory, webViewKey} = state;
  const isPreviousPageKept = failure?.isPreviousPageKept ?? false;
  const canGoBack =
    isPreviousPageKept || hasHistory || !isSameUrl(firstUrl, homeUrl);

  const loadUrl = url => dispatch(urlRequested(url));
  const loadStartPage = () => dispatch(restartRequested(homeUrl));
  const handleRequest = useNavigationPolicy(loadUrl);

  useEffect(() => {
    if (linkUrl && linkUrl !== previousLinkUrlRef.current) {
      dispatch(urlRequested(linkUrl));
    }
    previousLinkUrlRef.current = linkUrl;
  }, [linkUrl]);

  useEffect(() => {
    if (hasContent) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(loadTimedOut()),
      RESPONSE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasContent, webViewKey]);

  const goBack = () => {
    if (isPreviousPageKept) {
      dispatch(failureDismissed());
    } else if (hasHistory) {
      dispatch(failureDismissed());
      webViewRef.current.goBack();
    } else {
      loadStartPage();
    }
  };

  const reload = () =>
    failure ? loadUrl(failure.url) : webViewRef.current.reload();

  const handleHttpError = ({url, statusCode}) => {
    if (statusCode >= MIN_FAILURE_STATUS_CODE) {
      dispatch(loadFailed({url, isPreviousPageKept: false}));
    }
  };

  return {
    url: selectDisplayedUrl(state),
    progress: failure ? 1 : state.progress,
    hasContent,
    hasFailed: failure !== null,
    isLoaded: failure === null && state.progress === 1,
    /** True at `homeUrl`, or at the page to which it redirected. */
    isAtStart: !canGoBack || isSameUrl(state.url, homeUrl),
    canGoBack,
    goBack,
    reload,
    loadStartPage,
    webViewKey,
    webViewProps: {
      ref: webViewRef,
      source: state.source,
      onRequest: handleRequest,
      onNavigate: page => dispatch(navigated(page)),
      onProgress: progress => dispatch(progressChanged(progress)),
      onError: error => dispatch(loadFailed(error)),
      onHttpError: handleHttpError,
      onTerminate: () => dispatch(rendererTerminated(Date.now())),
    },
  };
};
