import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {HttpError} from '../../HttpError.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {parseSearchQuery} from '../../text/search.js';
import {
  findPublishedNewsletter,
  listPublishedNewsletters,
} from './repository.js';

export const createNewsletterRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const {lang, q, cursor, limit} = request.query;
    const page = await listPublishedNewsletters(pool, {
      lang,
      searchTerms: parseSearchQuery(q),
      pageKey: parseCursor(cursor, clock.now()),
      limit,
    });
    response.json(page);
  });

  router.get('/:id', cacheResponse, gzipResponse, async (request, response) => {
    const newsletter = await findPublishedNewsletter(pool, {
      id: request.params.id,
      now: clock.now(),
    });
    if (!newsletter) {
      throw new HttpError(
        404,
        'newsletter_not_found',
        'No published newsletter has this id.',
      );
    }
    response.json(newsletter);
  });

  return router;
};
