import {Router} from 'express';
import {listProducts} from './repository.js';

export const createProductRouter = ({pool, responseCache}) =>
  Router().get('/', (request, response) =>
    responseCache.sendBody(response, async () => ({
      items: await listProducts(pool),
    })),
  );
