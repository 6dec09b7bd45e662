import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {listPublishedAdvice} from './repository.js';

export const createAdviceRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const {lang, cursor, limit} = request.query;
    const pageKey = parseCursor(cursor, clock.now());
    response.json(await listPublishedAdvice(pool, {lang, pageKey, limit}));
  });

  return router;
};
