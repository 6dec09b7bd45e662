import {Router} from 'express';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {listProducts} from './repository.js';

export const createProductRouter = ({pool, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware();

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    response.json({items: await listProducts(pool)});
  });

  return router;
};
