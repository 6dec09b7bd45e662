import {LRUCache} from 'lru-cache';
import {encodeJson, sendEncodedJson, sendJson} from './json.js';

// The longest time until a change made on another instance shows on this one.
const CACHE_TTL_MS = 3000;
const MAX_ENTRY_COUNT = 300;
const MAX_TOTAL_TEXT_LENGTH = 4_000_000;

/** Holds the encoded responses that most readers request: first pages and articles. */
export const createResponseCache = clock => {
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_TEXT_LENGTH,
    sizeCalculation: ({text}) => text.length,
  });

  /** Sends the result of `loadBody`, which must depend on the request's URL alone. */
  const sendBody = async (response, loadBody) => {
    const key = response.req.originalUrl;
    const now = clock.now().getTime();
    let entry = cache.get(key);
    if (!entry || Math.abs(now - entry.loadedAt) >= CACHE_TTL_MS) {
      entry = {loadedAt: now, ...encodeJson(await loadBody())};
      cache.set(key, entry);
    }
    sendEncodedJson(response, entry);
  };

  return {
    sendBody,

    /** Searches, filters and later pages are rarely repeated, so they bypass the cache. */
    sendPage: async (response, loadPage) => {
      const {q, productIds, cursor} = response.req.query;
      return q || productIds || cursor
        ? sendJson(response, await loadPage())
        : sendBody(response, loadPage);
    },

    /** Middleware that makes a change show at once on the instance that stored it. */
    clearAfterWrite: (request, response, next) => {
      if (request.method === 'POST') {
        response.on('close', () => cache.clear());
      }
      next();
    },
  };
};
