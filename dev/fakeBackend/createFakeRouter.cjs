const {STATUS_CODES} = require('node:http');
const {Router} = require('express');

const sendProblem = (response, status, code) =>
  response
    .status(status)
    .type('application/problem+json')
    .json({title: STATUS_CODES[status], status, code, detail: code});

/** The fake's search is a plain substring test, and its cursor is an offset. */
const buildPage = (items, {lang, q = '', productIds, cursor = 0, limit}) => {
  const matchingItems = items.filter(
    item =>
      item.lang === lang &&
      [item.title, item.bodyMarkdown, item.text]
        .join(' ')
        .toLowerCase()
        .includes(q.toLowerCase()) &&
      (!productIds || productIds.some(id => item.productIds.includes(id))),
  );
  const endIndex = Number(cursor) + limit;
  return {
    items: matchingItems.slice(Number(cursor), endIndex),
    nextCursor: endIndex < matchingItems.length ? String(endIndex) : null,
  };
};

const createFakeRouter = ({content, prefsByDeviceId}) => {
  const router = Router();

  /** `findBody` returns undefined for a 404 with `notFoundCode`. */
  const addGetRoute = (path, findBody, notFoundCode) =>
    router.get(path, (request, response) => {
      const body = findBody(request);
      return body
        ? response.json(body)
        : sendProblem(response, 404, notFoundCode);
    });

  addGetRoute('/newsletters', ({query}) => {
    const {items, nextCursor} = buildPage(content.newsletters, query);
    const withoutBody = {bodyMarkdown: undefined, videoUrls: undefined};
    return {items: items.map(item => ({...item, ...withoutBody})), nextCursor};
  });
  addGetRoute(
    '/newsletters/:id',
    ({params}) => content.newsletters.find(({id}) => id === params.id),
    'newsletter_not_found',
  );
  addGetRoute('/testimonials', ({query}) =>
    buildPage(content.testimonials, query),
  );
  addGetRoute('/advice', ({query}) => buildPage(content.advice, query));
  addGetRoute('/products', () => ({items: content.products}));
  addGetRoute('/events', () => ({items: content.events}));
  addGetRoute(
    '/profiles/:memberId',
    ({params}) =>
      content.profiles.find(
        ({memberId}) => memberId === params.memberId.toUpperCase(),
      ),
    'profile_not_found',
  );
  addGetRoute(
    '/devices/:deviceId/notifications',
    ({params}) =>
      prefsByDeviceId.get(params.deviceId) && {items: content.notifications},
    'device_not_found',
  );

  router.put('/devices/:deviceId/prefs', ({params, body}, response) => {
    prefsByDeviceId.set(params.deviceId, body);
    response.status(204).end();
  });
  router.delete('/devices/:deviceId', ({params}, response) => {
    prefsByDeviceId.delete(params.deviceId);
    response.status(204).end();
  });

  return router;
};

module.exports = {createFakeRouter, sendProblem};
