const {STATUS_CODES} = require('node:http');
const {Router} = require('express');

const sendProblem = (response, status, code) =>
  response
    .status(status)
    .type('application/problem+json')
    .json({title: STATUS_CODES[status], status, code, detail: code});

/** The fake's search is a plain substring test. */
const matchesSearch = (item, q = '') =>
  [item.title, item.bodyMarkdown, item.text, item.question, item.answer]
    .join(' ')
    .toLowerCase()
    .includes(q.toLowerCase());

/** Versions of one item share an `itemId`, which the API does not return. */
const hasVersion = (items, {itemId}, lang) =>
  Boolean(itemId) &&
  items.some(item => item.itemId === itemId && item.lang === lang);

const omitFields = (item, names) =>
  Object.fromEntries(
    Object.entries(item).filter(([name]) => !names.includes(name)),
  );

const omitItemId = item => item && omitFields(item, ['itemId']);

const omitBody = item =>
  omitFields(item, ['itemId', 'bodyMarkdown', 'videoUrls', 'media']);

/** The fake's cursor is an offset. */
const buildPage = (items, query) => {
  const {lang, missingLang, topic, q, productIds, cursor = 0, limit} = query;
  const matchingItems = items.filter(
    item =>
      item.lang === lang &&
      !hasVersion(items, item, missingLang) &&
      matchesSearch(item, q) &&
      (!topic || item.topic === topic) &&
      (!productIds || productIds.some(id => item.productIds.includes(id))),
  );
  const endIndex = Number(cursor) + limit;
  return {
    items: matchingItems.slice(Number(cursor), endIndex).map(omitItemId),
    nextCursor: endIndex < matchingItems.length ? String(endIndex) : null,
  };
};

const listTopics = newsletters =>
  [...new Set(newsletters.map(({topic}) => topic))]
    .filter(Boolean)
    .map(topic => {
      const articles = newsletters.filter(item => item.topic === topic);
      return {
        topic,
        articleCount: articles.length,
        thumbnailUrl: articles[0].thumbnailUrl,
      };
    });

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

  const addItemRoute = (resource, notFoundCode) =>
    addGetRoute(
      `/${resource}/:id`,
      ({params}) =>
        omitItemId(content[resource].find(({id}) => id === params.id)),
      notFoundCode,
    );

  addGetRoute('/newsletters', ({query}) => {
    const {items, nextCursor} = buildPage(content.newsletters, query);
    return {items: items.map(omitBody), nextCursor};
  });
  addItemRoute('newsletters', 'newsletter_not_found');
  addGetRoute('/newsletter-summaries', ({query: {ids, q}}) => ({
    items: content.newsletters
      .filter(item => ids.includes(item.id) && matchesSearch(item, q))
      .map(omitBody),
  }));
  addGetRoute('/topics', ({query}) => ({
    items: listTopics(
      content.newsletters.filter(({lang}) => lang === query.lang),
    ),
  }));
  addGetRoute('/testimonials', ({query}) =>
    buildPage(content.testimonials, query),
  );
  addGetRoute('/advice', ({query}) => buildPage(content.advice, query));
  addItemRoute('advice', 'advice_not_found');
  addGetRoute('/products', () => ({items: content.products}));
  addGetRoute('/events', () => ({items: content.events}));
  addItemRoute('events', 'event_not_found');
  addGetRoute('/claim-terms', ({query}) => ({
    items: content.claimTermsByLang[query.lang] ?? [],
  }));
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
