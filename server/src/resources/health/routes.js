import {Router} from 'express';
import {pingDatabase} from './repository.js';

export const createHealthRouter = ({pool}) =>
  Router().get('/', async (request, response) => {
    await pingDatabase(pool);
    response.json({status: 'ok'});
  });
