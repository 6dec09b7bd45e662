import {
  convertToHttpError,
  logRequestError,
} from '../middleware/errorHandler.js';
import {LastAdministratorError} from '../resources/editors/teamRepository.js';
import {InvalidMediaError} from '../resources/media/InvalidMediaError.js';
import {MediaDirectoryError} from '../resources/media/MediaDirectoryError.js';
import {ProfilesLockedError} from '../resources/profiles/editingRepository.js';
import {formatFileSize} from './formatters.js';
import {sendView} from './rendering.js';

const FOREIGN_KEY_VIOLATION = '23503';

const PAGES_BY_STATUS = {
  400: {
    icon: 'alert-circle-outline',
    title: 'That did not work',
    message: 'The request could not be read. Go back and try again.',
  },
  401: {
    icon: 'lock-outline',
    title: 'You are signed out',
    message: 'Nothing was changed. Sign in, then try again.',
  },
  403: {
    icon: 'shield-alert-outline',
    title: 'This page has expired',
    message:
      'The form came from an earlier sign-in or another site, so nothing was changed. Go back, reload the page and try again.',
  },
  404: {
    icon: 'file-search-outline',
    title: 'Page not found',
    message: 'It may have been deleted, or the address is incomplete.',
  },
  410: {
    icon: 'link-variant-off',
    title: 'This link no longer works',
    message:
      'A link works once, for 7 days, and a newer one replaces it. If you have chosen a password, sign in. Otherwise ask an administrator for a new link.',
  },
  413: {
    icon: 'weight',
    title: 'That is too large',
    message: 'The form has too many fields.',
  },
  429: {
    icon: 'timer-sand',
    title: 'Too many requests',
    message:
      'Your network has sent too many requests. Wait a minute, then try again.',
  },
  500: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'The server ran into an error. Try again in a moment.',
  },
  503: {
    icon: 'cloud-off-outline',
    title: 'Temporarily unavailable',
    message: 'The database is not answering. Try again in a moment.',
  },
  507: {icon: 'harddisk-remove', title: 'Files cannot be changed'},
};

/** An error page. `message` is written for editors and replaces that of the status. */
export class PageError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export class AccessDeniedError extends PageError {
  title = 'Your role does not allow this';

  constructor(
    message = 'Nothing was changed. An administrator can change your role and your languages.',
  ) {
    super(403, message);
  }
}

/** Returns `record`, or throws the 404 page when it does not exist. */
export const requireRecord = record => {
  if (!record) {
    throw new PageError(404);
  }
  return record;
};

const convertToPageError = error => {
  if (error instanceof PageError) {
    return error;
  }
  if (error instanceof InvalidMediaError) {
    return new PageError(422, error.message);
  }
  if (error instanceof MediaDirectoryError) {
    return new PageError(507, error.message);
  }
  if (error instanceof ProfilesLockedError) {
    return new PageError(
      409,
      'A member import is running. Try again when it has finished.',
    );
  }
  if (error instanceof LastAdministratorError) {
    return new PageError(
      409,
      'The team needs an administrator. Give that role to someone else first.',
    );
  }
  // Routes check references first, so this is a concurrent editor's change.
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new PageError(
      409,
      'A colleague has just changed something that this depends on. Try again.',
    );
  }
  if (error.type === 'entity.too.large') {
    return new PageError(
      413,
      `The form is larger than the limit of ${formatFileSize(error.limit)}. Shorten the text and try again.`,
    );
  }
  return new PageError(convertToHttpError(error).status);
};

/** Mounted beside the admin router, it also gets the errors of earlier middleware. */
export const createErrorPageHandler =
  logger => (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const {status, title, message} = convertToPageError(error);
    if (status >= 500) {
      logRequestError(logger, error);
    }
    const page = PAGES_BY_STATUS[status] ?? PAGES_BY_STATUS[400];
    response.status(status).set('Cache-Control', 'no-store');
    sendView(response, 'error', {
      error: {
        icon: page.icon,
        title: title ?? page.title,
        message: message || page.message,
      },
      canRetry: request.method === 'GET' && status >= 429,
    });
  };
