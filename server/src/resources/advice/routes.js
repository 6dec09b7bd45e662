import {Router} from 'express';
import {HttpError} from '../../HttpError.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {parseListQuery} from '../contentItems/parseListQuery.js';
import {findPublishedAdviceEntry, listPublishedAdvice} from './repository.js';

export const createAdviceRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const query = parseListQuery(request.query, clock.now());
    response.json(await listPublishedAdvice(pool, query));
  });

  router.get('/:id', cacheResponse, gzipResponse, async (request, response) => {
    const entry = await findPublishedAdviceEntry(pool, {
      id: request.params.id,
      now: clock.now(),
    });
    if (!entry) {
      throw new HttpError(
        404,
        'advice_not_found',
        'No published advice entry has this id.',
      );
    }
    response.json(entry);
  });

  return router;
};
