import {Router} from 'express';
import {listUpcomingEvents} from './repository.js';

export const createEventRouter = ({pool, clock, responseCache}) =>
  Router().get('/', (request, response) =>
    responseCache.sendBody(response, async () => ({
      items: await listUpcomingEvents(pool, clock.now()),
    })),
  );
