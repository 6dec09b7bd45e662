import {Router} from 'express';
import {listUpcomingEvents} from './repository.js';

export const createEventRouter = ({pool, clock}) =>
  Router().get('/', async (request, response) => {
    response.json({items: await listUpcomingEvents(pool, clock.now())});
  });
