import {Router} from 'express';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {parseListQuery} from '../contentItems/parseListQuery.js';
import {listPublishedTestimonials} from './repository.js';

export const createTestimonialRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.productIds || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const query = parseListQuery(request.query, clock.now());
    response.json(await listPublishedTestimonials(pool, query));
  });

  return router;
};
