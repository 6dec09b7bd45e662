import {Router} from 'express';
import {HttpError} from '../../HttpError.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {parseSearchQuery} from '../../text/search.js';
import {parseListQuery} from '../contentItems/parseListQuery.js';
import {
  findPublishedNewsletter,
  findPublishedSummaries,
  listPublishedNewsletters,
  listPublishedTopics,
} from './repository.js';

export const createNewsletterRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware({
    skip: ({query}) => query.q || query.topic || query.cursor,
  });

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const query = parseListQuery(request.query, clock.now());
    response.json(await listPublishedNewsletters(pool, query));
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

export const createNewsletterSummaryRouter = ({pool, clock}) =>
  Router().get('/', gzipResponse, async (request, response) => {
    const items = await findPublishedSummaries(pool, {
      ids: request.query.ids,
      searchTerms: parseSearchQuery(request.query.q),
      now: clock.now(),
    });
    response.json({items});
  });

export const createTopicRouter = ({pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware();

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const {lang} = request.query;
    const items = await listPublishedTopics(pool, {lang, now: clock.now()});
    response.json({items});
  });

  return router;
};
