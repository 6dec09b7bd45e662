import querystring from 'node:querystring';
import {findProducts, TEST_ACCOUNT} from './siteData.mjs';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

/** iOS discards a cookie without an expiry when the app terminates. */
export const COOKIE_OPTIONS = {
  maxAge: THIRTY_DAYS_MS,
  httpOnly: true,
  sameSite: 'lax',
};

/** Sets `isSignedIn` and `cart` in `response.locals`. The site has no other state. */
export const readCookies = (request, response, next) => {
  const {session, cart = ''} = querystring.parse(request.get('cookie'), '; ');
  response.locals.isSignedIn = session === TEST_ACCOUNT.memberId;
  response.locals.cart = findProducts(String(cart).split(','));
  next();
};

export const requireSignIn = (request, response, next) => {
  if (response.locals.isSignedIn) {
    next();
  } else {
    response.redirect(`/sign-in?next=${encodeURIComponent(request.path)}`);
  }
};
