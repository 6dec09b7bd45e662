import {parse as parseCookies} from 'cookie';
import {csrfSync} from 'csrf-sync';
import {buildCookieOptions} from './cookies.js';

const ANONYMOUS_COOKIE_NAME = 'tilia.csrf';

const TOKEN_OPTIONS = {
  size: 32,
  // Uploads send the header, so their token is checked before any file is stored.
  getTokenFromRequest: request =>
    request.get('X-CSRF-Token') ?? request.body?.csrfToken,
};

export const {
  csrfSynchronisedProtection: requireCsrfToken,
  generateToken: getCsrfToken,
} = csrfSync(TOKEN_OPTIONS);

/**
 * For the forms before sign-in. Their token is kept in a cookie, so that an
 * anonymous request stores no session.
 */
export const createAnonymousCsrf = config =>
  csrfSync({
    ...TOKEN_OPTIONS,
    getTokenFromState: request =>
      parseCookies(request.get('Cookie') ?? '')[ANONYMOUS_COOKIE_NAME],
    storeTokenInState: (request, token) =>
      request.res.cookie(
        ANONYMOUS_COOKIE_NAME,
        token,
        buildCookieOptions(config),
      ),
  });
