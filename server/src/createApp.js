import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createAdminRouter} from './admin/createAdminRouter.js';
import {createErrorPageHandler} from './admin/errorPages.js';
import {IMPORT_MAP_HASH} from './admin/staticFiles.js';
import {createApiRouter} from './createApiRouter.js';
import {createErrorHandler, sendProblem} from './middleware/errorHandler.js';
import {createRateLimiter} from './middleware/rateLimiter.js';
import {createRequestLogger} from './middleware/requestLogger.js';
import {createResponseCache} from './middleware/responseCache.js';
import {createMediaRouter} from './resources/media/routes.js';
import {createArticlePageRouter} from './resources/publicPages/articleRoutes.js';
import {createAssociationRouter} from './resources/publicPages/associationRoutes.js';
import {
  createBrowserErrorHandler,
  createPublicErrorHandler,
} from './resources/publicPages/errorPages.js';
import {createEventPageRouter} from './resources/publicPages/eventRoutes.js';
import {PUBLIC_STATIC_DIRECTORY} from './resources/publicPages/rendering.js';
import {PUBLIC_PAGE_PATHS} from './resources/publicPages/sharedPage.js';

/**
 * @typedef {object} Dependencies
 * @property {ReturnType<typeof import('./config.js').parseConfig>} config
 * @property {import('pg').Pool} pool
 * @property {{now: () => Date}} clock
 * @property {import('pino').Logger} logger
 */

/**
 * @typedef {Dependencies & {
 *   responseCache: ReturnType<typeof createResponseCache>,
 *   limitProfileLookups: import('express').RequestHandler,
 * }} RouterDependencies
 */

/** @param {Dependencies} dependencies */
export const createApp = dependencies => {
  const {config, clock, logger} = dependencies;
  const routerDependencies = {
    ...dependencies,
    responseCache: createResponseCache(clock),
    // Member IDs are guessable, so a lower limit slows their enumeration.
    limitProfileLookups: createRateLimiter(config.profileRateLimitPerMinute),
  };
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
  // Before the rate limit, whose error page needs these styles.
  app.use('/static', compression(), express.static(PUBLIC_STATIC_DIRECTORY));
  app.use(createRateLimiter(config.rateLimitPerMinute));
  app.use('/media', createMediaRouter(dependencies));
  app.use('/.well-known', createAssociationRouter(dependencies));
  app.use('/articles', createArticlePageRouter(routerDependencies));
  app.use('/invitations', createEventPageRouter(routerDependencies));
  app.use(PUBLIC_PAGE_PATHS, createPublicErrorHandler(dependencies));
  app.use(
    '/admin',
    compression(),
    createAdminRouter(routerDependencies),
    createErrorPageHandler(logger),
  );
  app.use(createApiRouter(routerDependencies));
  app.use('/events/:id/calendar.ics', createBrowserErrorHandler(dependencies));
  app.use(createErrorHandler(logger, sendProblem));
  return app;
};
