import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {listPublishedAdvice} from './repository.js';

export const createAdviceRouter = ({pool, clock, responseCache}) =>
  Router().get('/', (request, response) => {
    const {lang, cursor, limit} = request.query;
    return responseCache.sendPage(response, () =>
      listPublishedAdvice(pool, {
        lang,
        pageKey: parseCursor(cursor, clock.now()),
        limit,
      }),
    );
  });
