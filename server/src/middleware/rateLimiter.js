import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {HttpError} from '../HttpError.js';

// A dual-stack socket reports IPv4 clients as "::ffff:a.b.c.d", which is slow to parse.
const getClientKey = ({ip = ''}) =>
  ipKeyGenerator(ip.replace(/^::ffff:(?=\d+\.)/, ''));

/** Limits each client address. Every server instance counts separately. */
export const createRateLimiter = limitPerMinute =>
  rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    keyGenerator: getClientKey,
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
