import {csrfSync} from 'csrf-sync';

// Uploads send the header, so their token is checked before any file is stored.
export const {
  csrfSynchronisedProtection: requireCsrfToken,
  generateToken: getCsrfToken,
  isRequestValid: hasValidCsrfToken,
} = csrfSync({
  size: 32,
  getTokenFromRequest: request =>
    request.get('X-CSRF-Token') ?? request.body?.csrfToken,
});
