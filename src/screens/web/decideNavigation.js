import {parseIntentUrl} from './parseIntentUrl';
import {parseWebUrl} from './parseWebUrl';

/**
 * `load` lets the navigation proceed, and the other actions cancel it.
 *
 * @typedef {{action: 'load'}
 *   | {action: 'loadInPlace', url: string}
 *   | {action: 'openApp', url: string, fallbackUrl?: string}
 *   | {action: 'block'}} NavigationDecision
 */

const LOAD = {action: 'load'};
const BLOCK = {action: 'block'};

const INLINE_SCHEMES = ['about', 'blob', 'data'];
const NON_APP_SCHEMES = [
  ...INLINE_SCHEMES,
  'content',
  'file',
  'intent',
  'javascript',
];

const getScheme = url => /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1].toLowerCase();

const isAppUrl = url => {
  const scheme = getScheme(url);
  return scheme !== undefined && !NON_APP_SCHEMES.includes(scheme);
};

// iOS loads a `source` without a host as a file, and throws when it is none.
const isHttpsUrl = url =>
  getScheme(url) === 'https' && parseWebUrl(url).hostname !== '';

// 3-D Secure passes through arbitrary hosts, so HTTPS has no allowlist.
const isPageUrl = (url, configuredOrigins) =>
  isHttpsUrl(url) ||
  (getScheme(url) === 'http' &&
    configuredOrigins.includes(parseWebUrl(url).origin));

const decideIntent = ({url, isSubframe}) => {
  const intent = parseIntentUrl(url);
  // A fallback replaces the whole page, which a subframe must not do.
  const fallbackUrl =
    isHttpsUrl(intent.fallbackUrl) && !isSubframe
      ? intent.fallbackUrl
      : undefined;

  if (isAppUrl(intent.appUrl)) {
    return {action: 'openApp', url: intent.appUrl, fallbackUrl};
  }
  return fallbackUrl ? {action: 'loadInPlace', url: fallbackUrl} : BLOCK;
};

/**
 * @param {import('../../services/native/WebView').NavigationRequest} request
 * @param {string[]} configuredOrigins The only origins that may load over plain HTTP.
 * @returns {NavigationDecision}
 */
export const decideNavigation = (request, configuredOrigins) => {
  const {url, isNewWindow, isSubframe, isFormResubmission} = request;
  const scheme = getScheme(url);

  if (isFormResubmission) {
    return BLOCK;
  }
  if (isPageUrl(url, configuredOrigins)) {
    return isNewWindow ? {action: 'loadInPlace', url} : LOAD;
  }
  if (INLINE_SCHEMES.includes(scheme)) {
    // Such a window gets its content from its opener, which it would replace.
    return isNewWindow ? BLOCK : LOAD;
  }
  if (scheme === 'intent') {
    return decideIntent(request);
  }
  if (scheme === 'http' && isSubframe) {
    return BLOCK;
  }
  return isAppUrl(url) ? {action: 'openApp', url} : BLOCK;
};
