import {Router} from 'express';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {listUpcomingEvents} from './repository.js';

export const createEventRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware();

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    response.json({items: await listUpcomingEvents(pool, clock.now())});
  });

  return router;
};
