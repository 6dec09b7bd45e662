import {Router} from 'express';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {findClaimTerms} from './repository.js';

export const createClaimTermRouter = ({pool, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware();

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    response.json({items: await findClaimTerms(pool, request.query.lang)});
  });

  return router;
};
