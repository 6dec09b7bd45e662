import {createSlice} from '@reduxjs/toolkit';
import {isWebUrl} from '../../utils/urls';

// Both engines report 0.1 until the response arrives.
const INITIAL_PROGRESS = 0.1;
const MIN_CONTENT_PROGRESS = 0.2;
const CRASH_LOOP_INTERVAL_MS = 30_000;

/** The state of a new web view that loads `url`. */
export const createPageState = url => ({
  webViewKey: 0,
  source: {url, sequenceNumber: 0},
  /** The first entry of the web view's history. */
  firstUrl: url,
  url,
  hasHistory: false,
  hasContent: false,
  progress: INITIAL_PROGRESS,
  /** @type {?{url: string, isPreviousPageKept?: boolean, isTimeout?: boolean}} */
  failure: null,
  terminatedAt: -Infinity,
});

export const selectDisplayedUrl = state => state.failure?.url ?? state.url;

const replaceWebView = (state, url) => ({
  ...createPageState(url),
  webViewKey: state.webViewKey + 1,
});

/** The state of one EmbeddedWeb. It is local, so that no URL reaches the store. */
export const pageSlice = createSlice({
  name: 'page',
  initialState: null,
  reducers: {
    urlRequested: (state, {payload: url}) => {
      // `source` cannot load the URL that the view is at, which after a failure is
      // that of its error page or of the kept page. reload() could repeat a POST.
      const {failure} = state;
      if (failure && (!failure.isPreviousPageKept || url === state.url)) {
        return replaceWebView(state, url);
      }
      const sequenceNumber = state.source.sequenceNumber + 1;
      return {...state, source: {url, sequenceNumber}, failure: null};
    },
    restartRequested: (state, {payload: url}) => replaceWebView(state, url),
    navigated: (state, {payload: {url, canGoBack}}) => {
      state.hasHistory = canGoBack;
      // Any other URL has no host to display and cannot be loaded again.
      if (isWebUrl(url)) {
        state.url = url;
      }
    },
    progressChanged: (state, {payload: progress}) => {
      state.progress = progress;
      state.hasContent ||= progress >= MIN_CONTENT_PROGRESS;
      if (state.hasContent && state.failure?.isTimeout) {
        state.failure = null;
      }
    },
    loadTimedOut: state => {
      state.failure ??= {url: state.url, isTimeout: true};
    },
    loadFailed: (state, {payload: {url, isPreviousPageKept}}) => {
      state.failure = {
        url: isWebUrl(url) ? url : state.url,
        isPreviousPageKept,
      };
    },
    failureDismissed: state => {
      state.failure = null;
    },
    rendererTerminated: (state, {payload: terminatedAt}) => {
      const url = selectDisplayedUrl(state);
      if (terminatedAt - state.terminatedAt < CRASH_LOOP_INTERVAL_MS) {
        const failure = {url, isPreviousPageKept: false};
        return {...state, failure, hasHistory: false};
      }
      return {...replaceWebView(state, url), terminatedAt};
    },
  },
});

export const {
  urlRequested,
  restartRequested,
  navigated,
  progressChanged,
  loadTimedOut,
  loadFailed,
  failureDismissed,
  rendererTerminated,
} = pageSlice.actions;
