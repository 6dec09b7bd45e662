import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {parseSearchQuery} from '../../text/search.js';
import {listPublishedTestimonials} from './repository.js';

export const createTestimonialRouter = ({pool, clock, responseCache}) =>
  Router().get('/', (request, response) => {
    const {lang, productIds, q, cursor, limit} = request.query;
    return responseCache.sendPage(response, () =>
      listPublishedTestimonials(pool, {
        lang,
        productIds,
        searchTerms: parseSearchQuery(q),
        pageKey: parseCursor(cursor, clock.now()),
        limit,
      }),
    );
  });
