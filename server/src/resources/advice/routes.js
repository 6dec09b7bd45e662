import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {listPublishedAdvice} from './repository.js';

export const createAdviceRouter = ({pool, clock}) =>
  Router().get('/', async (request, response) => {
    const {lang, cursor, limit} = request.query;
    const page = await listPublishedAdvice(pool, {
      lang,
      pageKey: parseCursor(cursor, clock.now()),
      limit,
    });
    response.json(page);
  });
