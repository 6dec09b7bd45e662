import {LRUCache} from 'lru-cache';
import {acceptsGzip} from './gzipResponse.js';

// The longest time until a change made on another instance shows on this one.
const TTL_MS = 3000;
const MAX_ENTRY_COUNT = 300;
const MAX_TOTAL_BODY_LENGTH = 4_000_000;
const STORED_HEADERS = [
  'Cache-Control',
  'Content-Encoding',
  'Content-Type',
  'Vary',
];

const getStoredHeaders = response => {
  const names = STORED_HEADERS.filter(name => response.hasHeader(name));
  return new Map(names.map(name => [name, response.getHeader(name)]));
};

/** Resolves with what a later handler sends, which can be an error response. */
const captureResponse = response =>
  new Promise(resolve => {
    const sendBody = response.send.bind(response);
    response.send = body => {
      // sendBody computes the ETag. For a 304, it also changes the status and headers.
      const status = response.statusCode;
      const headers = getStoredHeaders(response);
      sendBody(body);
      headers.set('ETag', response.getHeader('ETag'));
      resolve({status, headers, body});
      return response;
    };
  });

/** Holds this instance's recent responses of the routes that depend on their URL alone. */
export const createResponseCache = clock => {
  const pendingEntries = new Map();
  const entries = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BODY_LENGTH,
    sizeCalculation: ({body}) => body.length,
  });

  const findFreshEntry = key => {
    const entry = entries.get(key);
    const isFresh = entry && Math.abs(clock.now() - entry.loadedAt) < TTL_MS;
    return isFresh ? entry : undefined;
  };

  const storeEntry = async (key, pendingEntry) => {
    const loadedAt = clock.now();
    pendingEntries.set(key, pendingEntry);
    const entry = await pendingEntry;
    // A load that began before the cache was cleared can hold outdated rows.
    if (pendingEntries.get(key) === pendingEntry) {
      pendingEntries.delete(key);
      if (entry.status === 200) {
        entries.set(key, {...entry, loadedAt});
      }
    }
  };

  return {
    /**
     * Returns a route's middleware. Concurrent misses share one run of the route.
     * It precedes gzipResponse, so that it stores the compressed body.
     *
     * @param {{skip?: (request: import('express').Request) => unknown}} options
     */
    createMiddleware:
      ({skip} = {}) =>
      async (request, response, next) => {
        if (skip?.(request)) {
          return next();
        }
        const key = `${acceptsGzip(request)} ${request.originalUrl}`;
        const entry = findFreshEntry(key) ?? pendingEntries.get(key);
        if (!entry) {
          storeEntry(key, captureResponse(response));
          return next();
        }
        const {status, headers, body} = await entry;
        return response.status(status).setHeaders(headers).send(body);
      },

    /**
     * Middleware that makes a change show at once on the instance that stored it.
     * A stored form redirects; a rejected form or a preview does not.
     */
    clearAfterWrite: (request, response, next) => {
      response.on('finish', () => {
        if (request.method === 'POST' && response.statusCode === 303) {
          pendingEntries.clear();
          entries.clear();
        }
      });
      next();
    },
  };
};
