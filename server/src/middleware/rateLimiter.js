import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {HttpError} from '../HttpError.js';

/** Limits each client address. Every server instance counts separately. */
export const createRateLimiter = limitPerMinute =>
  rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    keyGenerator: ({ip = ''}) => ipKeyGenerator(ip),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(
        new HttpError(
          429,
          'rate_limited',
          `The client exceeded the limit of ${limitPerMinute} requests per minute.`,
        ),
      ),
  });
