import express from 'express';
import {createAccountRouter} from './access/accountRoutes.js';
import {requireCsrfToken} from './access/csrf.js';
import {createPasswordLinkRouter} from './access/passwordLinkRoutes.js';
import {createRouteGuard} from './access/routeGuard.js';
import {createSessionMiddleware, requireEditor} from './access/session.js';
import {createSignInRouter} from './access/signInRoutes.js';
import {createActivityRouter} from './activity/routes.js';
import {createClaimTermEditingRouter} from './claimTerms/routes.js';
import {CONTENT_TYPES} from './content/contentTypes.js';
import {createContentRouter} from './content/routes.js';
import {PageError} from './errorPages.js';
import {createMediaLibraryRouter} from './media/routes.js';
import {createMemberRouter} from './members/routes.js';
import {createNotificationRouter} from './notifications/routes.js';
import {createProductEditingRouter} from './products/routes.js';
import {createStaticRouter} from './staticFiles.js';
import {createTeamRouter} from './team/routes.js';
import {createXliffRouter} from './xliff/routes.js';

// 25 article bodies of 200 KB, in which percent-encoding can triple every byte.
const FORM_BODY_LIMIT = '16mb';

const disableCaching = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/**
 * The back office, for mounting at /admin.
 *
 * @param {import('../createApp.js').RouterDependencies} dependencies
 */
export const createAdminRouter = dependencies => {
  const router = express.Router();
  router.use('/static/:version', createStaticRouter());
  router.use(disableCaching, createSessionMiddleware(dependencies));
  router.use(createSignInRouter(dependencies));
  router.use(createPasswordLinkRouter(dependencies));

  router.use(
    requireEditor,
    createRouteGuard(),
    express.urlencoded({limit: FORM_BODY_LIMIT}),
    express.json({limit: FORM_BODY_LIMIT}),
    requireCsrfToken,
    dependencies.responseCache.clearAfterWrite,
  );
  router.get('/', (request, response) =>
    response.redirect(CONTENT_TYPES[0].section.url),
  );
  for (const contentType of CONTENT_TYPES) {
    router.use(createContentRouter(dependencies, contentType));
    router.use(createXliffRouter(dependencies, contentType));
  }
  router.use(createProductEditingRouter(dependencies));
  router.use(createMediaLibraryRouter(dependencies));
  router.use(createMemberRouter(dependencies));
  router.use(createNotificationRouter(dependencies));
  router.use(createActivityRouter(dependencies));
  router.use(createTeamRouter(dependencies));
  router.use(createClaimTermEditingRouter(dependencies));
  router.use(createAccountRouter(dependencies));
  router.use(() => {
    throw new PageError(404);
  });
  return router;
};
