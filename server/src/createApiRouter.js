import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import {API_SPEC} from './apiSpec.js';
import {rejectUnknownPath} from './middleware/errorHandler.js';
import {createAdviceRouter} from './resources/advice/routes.js';
import {createClaimTermRouter} from './resources/claimTerms/routes.js';
import {createDeviceRouter} from './resources/devices/routes.js';
import {createEventRouter} from './resources/events/routes.js';
import {createHealthRouter} from './resources/health/routes.js';
import {
  createNewsletterRouter,
  createNewsletterSummaryRouter,
  createTopicRouter,
} from './resources/newsletters/routes.js';
import {createProductRouter} from './resources/products/routes.js';
import {createProfileRouter} from './resources/profiles/routes.js';
import {createTestimonialRouter} from './resources/testimonials/routes.js';

const validateRequest = OpenApiValidator.middleware({
  apiSpec: API_SPEC,
  // `npm run lint` validates the document itself.
  validateApiSpec: false,
  validateSecurity: false,
  fileUploader: false,
});

// Phones cache HTTP responses natively; no-cache makes them revalidate the ETag.
const requireRevalidation = (request, response, next) => {
  response.set('Cache-Control', 'no-cache');
  next();
};

/**
 * The app's operations of openapi.yaml.
 *
 * @param {import('./createApp.js').RouterDependencies} dependencies
 */
export const createApiRouter = dependencies => {
  const router = express.Router();
  router.use('/devices', express.json({limit: '16kb'}));
  router.use(validateRequest);
  router.use(requireRevalidation);

  router.use('/newsletters', createNewsletterRouter(dependencies));
  router.use(
    '/newsletter-summaries',
    createNewsletterSummaryRouter(dependencies),
  );
  router.use('/topics', createTopicRouter(dependencies));
  router.use('/testimonials', createTestimonialRouter(dependencies));
  router.use('/advice', createAdviceRouter(dependencies));
  router.use('/products', createProductRouter(dependencies));
  router.use('/events', createEventRouter(dependencies));
  router.use('/claim-terms', createClaimTermRouter(dependencies));
  router.use('/profiles', createProfileRouter(dependencies));
  router.use('/devices', createDeviceRouter(dependencies));
  router.use('/health', createHealthRouter(dependencies));
  router.use(rejectUnknownPath);
  return router;
};
