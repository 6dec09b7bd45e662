import {Router} from 'express';
import omit from 'lodash-es/omit.js';
import {HttpError} from '../../HttpError.js';
import {gzipResponse} from '../../middleware/gzipResponse.js';
import {buildCalendarFile} from './buildCalendarFile.js';
import {findPublishedEvent, listUpcomingEvents} from './repository.js';

export const createEventRouter = ({config, pool, clock, responseCache}) => {
  const router = Router();
  const cacheResponse = responseCache.createMiddleware();

  const loadEvent = async ({params, query}) => {
    const event = await findPublishedEvent(pool, {
      id: params.id,
      lang: query.lang,
      now: clock.now(),
    });
    if (!event) {
      throw new HttpError(
        404,
        'event_not_found',
        'No published event has this id.',
      );
    }
    return event;
  };

  router.get('/', cacheResponse, gzipResponse, async (request, response) => {
    const {lang} = request.query;
    const items = await listUpcomingEvents(pool, {lang, now: clock.now()});
    response.json({items});
  });

  router.get('/:id', cacheResponse, gzipResponse, async (request, response) => {
    response.json(omit(await loadEvent(request), ['revision', 'updatedAt']));
  });

  router.get('/:id/calendar.ics', async (request, response) => {
    const text = buildCalendarFile(await loadEvent(request), config.publicUrl);
    response.type('text/calendar').send(text);
  });

  return router;
};
