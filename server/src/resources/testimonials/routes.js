import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {parseSearchQuery} from '../../text/search.js';
import {listPublishedTestimonials} from './repository.js';

export const createTestimonialRouter = ({pool, clock}) =>
  Router().get('/', async (request, response) => {
    const {lang, productIds, q, cursor, limit} = request.query;
    const page = await listPublishedTestimonials(pool, {
      lang,
      productIds,
      searchTerms: parseSearchQuery(q),
      pageKey: parseCursor(cursor, clock.now()),
      limit,
    });
    response.json(page);
  });
