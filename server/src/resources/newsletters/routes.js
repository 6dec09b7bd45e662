import {Router} from 'express';
import {parseCursor} from '../../db/pagination.js';
import {HttpError} from '../../HttpError.js';
import {parseSearchQuery} from '../../text/search.js';
import {
  findPublishedNewsletter,
  listPublishedNewsletters,
} from './repository.js';

export const createNewsletterRouter = ({pool, clock, responseCache}) => {
  const router = Router();

  router.get('/', (request, response) => {
    const {lang, q, cursor, limit} = request.query;
    return responseCache.sendPage(response, () =>
      listPublishedNewsletters(pool, {
        lang,
        searchTerms: parseSearchQuery(q),
        pageKey: parseCursor(cursor, clock.now()),
        limit,
      }),
    );
  });

  router.get('/:id', (request, response) =>
    responseCache.sendBody(response, async () => {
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
      return newsletter;
    }),
  );

  return router;
};
