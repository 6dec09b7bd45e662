import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {parseSearchQuery} from '../../text/search.js';
import {listPublishedTestimonials} from './repository.js';

export const createTestimonialRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.productIds || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const {lang, productIds, q, cursor, limit} = request.query;
    const page = await listPublishedTestimonials(pool, {
      lang,
      productIds,
      searchTerms: parseSearchQuery(q),
      pageKey: parseCursor(cursor, clock.now()),
      limit,
    });
    response.json(page);
  });

  return router;
};
