import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createAdminRouter} from './admin/createAdminRouter.js';
import {createErrorPageHandler} from './admin/errorPages.js';
import {IMPORT_MAP_HASH} from './admin/staticFiles.js';
import {createApiRouter} from './createApiRouter.js';
import {createErrorHandler} from './middleware/errorHandler.js';
import {createRateLimiter} from './middleware/rateLimiter.js';
import {createRequestLogger} from './middleware/requestLogger.js';
import {createResponseCache} from './middleware/responseCache.js';
import {createArticlePageRouter} from './resources/articlePages/routes.js';
import {createMediaRouter} from './resources/media/routes.js';

/**
 * @typedef {object} Dependencies
 * @property {ReturnType<typeof import('./config.js').parseConfig>} config
 * @property {import('pg').Pool} pool
 * @property {{now: () => Date}} clock
 * @property {import('pino').Logger} logger
 */

/** @param {Dependencies} dependencies */
export const createApp = dependencies => {
  const {config, clock, logger} = dependencies;
  const responseCache = createResponseCache(clock);
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
          objectSrc: ["'none'"],
          scriptSrc: ["'self'", IMPORT_MAP_HASH],
        },
      },
    }),
  );
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use('/media', createMediaRouter(dependencies));
  app.use('/articles', compression(), createArticlePageRouter(dependencies));
  app.use(
    '/admin',
    compression(),
    createAdminRouter({...dependencies, responseCache}),
    createErrorPageHandler(logger),
  );
  app.use(createApiRouter({...dependencies, responseCache}));
  app.use(createErrorHandler(logger));
  return app;
};
