import {Router} from 'express';
import {listProducts} from './repository.js';

export const createProductRouter = ({pool}) =>
  Router().get('/', async (request, response) => {
    response.json({items: await listProducts(pool)});
  });
