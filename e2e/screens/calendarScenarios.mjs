import {fetchItems} from '../support/fetchItems.mjs';
import {
  respondNever,
  respondWithEmptyList,
  respondWithServerError,
} from '../support/routeHandlers.mjs';
import {addRoute, chainSteps, openTab} from './steps.mjs';

const LIST_URL = /\/events\?/;
const EVENT_URL = /\/events\/[^/]+$/;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const openCalendar = openTab('calendar');

const openFirstEvent = async ({app, page, server}) => {
  const [{id}] = await fetchItems(server, '/events');
  await app.launch();
  await app.receiveLink(`/invitations/${id}`);
  await page.getByRole('link').first().waitFor();
};

const openUnknownEvent = async ({app}) => {
  await app.launch();
  await app.receiveLink(`/invitations/${UNKNOWN_ID}`);
};

const respondWithEndedEvent = async route => {
  const event = await (await route.fetch()).json();
  await route.fulfill({
    json: {...event, startsAt: '2025-06-14T12:00:00Z', endsAt: null},
  });
};

export const CALENDAR_SCENARIOS = {
  calendar: openCalendar,
  'calendar-loading': chainSteps(
    addRoute(LIST_URL, respondNever),
    openCalendar,
  ),
  'calendar-empty': chainSteps(
    addRoute(LIST_URL, respondWithEmptyList),
    openCalendar,
  ),

  event: openFirstEvent,
  'event-offline': async fixtures => {
    await openFirstEvent(fixtures);
    await fixtures.app.setAirplaneMode(true);
  },
  'event-ended': chainSteps(
    addRoute(EVENT_URL, respondWithEndedEvent),
    openFirstEvent,
  ),
  'event-withdrawn': openUnknownEvent,
  'event-loading': chainSteps(
    addRoute(EVENT_URL, respondNever),
    openUnknownEvent,
  ),
  'event-failed': chainSteps(
    addRoute(EVENT_URL, respondWithServerError),
    openUnknownEvent,
  ),
  'event-not-cached': async ({app}) => {
    await app.launch();
    await app.setAirplaneMode(true);
    await app.receiveLink(`/invitations/${UNKNOWN_ID}`);
  },
};
