import {STATUS_CODES} from 'node:http';
import {isDatabaseUnavailable} from '../db/errors.js';
import {HttpError} from '../HttpError.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

/** Maps any thrown value to the status, code and detail that a client may see. */
export const convertToHttpError = error => {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new HttpError(
      413,
      'payload_too_large',
      `The request body exceeds the limit of ${error.limit / 1024} KB.`,
    );
  }
  // Express, body-parser and the OpenAPI validator set `status` on client errors.
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    return new HttpError(error.status, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      503,
      'database_unavailable',
      'The database is unavailable. Retry the request later.',
    );
  }
  return new HttpError(
    500,
    'internal_error',
    'The request failed unexpectedly.',
  );
};

/** Logs an error without pg's `detail`, which quotes the values of the row. */
export const logRequestError = (logger, {code, stack}) =>
  logger.error({code, stack}, 'request failed');

export const rejectUnknownPath = () => {
  throw new HttpError(404, 'not_found', 'No resource exists at this path.');
};

export const sendProblem = (response, {status, code, message}) =>
  response
    .set('Cache-Control', 'no-store')
    .type('application/problem+json')
    .json({title: STATUS_CODES[status], status, code, detail: message});

/** @param {(response: import('express').Response, error: HttpError) => void} sendError */
export const createErrorHandler =
  (logger, sendError) => (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const httpError = convertToHttpError(error);
    if (httpError.status >= 500) {
      logRequestError(logger, error);
    }
    sendError(response.status(httpError.status), httpError);
  };
