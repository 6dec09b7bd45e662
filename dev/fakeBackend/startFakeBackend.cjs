const {once} = require('node:events');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const express = require('express');
const OpenApiValidator = require('express-openapi-validator');
const {parse} = require('yaml');
const {createFakeRouter, sendProblem} = require('./createFakeRouter.cjs');

// All instances share it, because it compiles each operation's schemas on first use.
const validator = OpenApiValidator.middleware({
  apiSpec: parse(
    readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'),
  ),
  validateApiSpec: false,
  validateResponses: true,
  fileUploader: false,
});

const buildInitialState = () => ({
  /** What the fake serves, in the order in which it lists it. */
  content: {
    newsletters: [],
    testimonials: [],
    advice: [],
    products: [],
    events: [],
    profiles: [],
    notifications: [],
    claimTermsByLang: {},
  },
  prefsByDeviceId: new Map(),
  /** Each request received, such as 'GET /products'. */
  requests: [],

  // Switches
  delayMs: 0,
  /** Responds to every request with this status, such as 500. */
  failureStatus: null,
  /** Drops every connection. */
  isOffline: false,
  /** An Express handler that runs before the routes, for any other fault. */
  interceptor: (request, response, next) => next(),
});

const createSwitchHandler = backend => (request, response, next) => {
  backend.requests.push(`${request.method} ${request.url}`);
  response.set('Connection', 'close');
  if (backend.isOffline) {
    request.socket.destroy();
  } else if (backend.failureStatus) {
    sendProblem(response, backend.failureStatus, 'internal_error');
  } else if (backend.delayMs > 0) {
    setTimeout(next, backend.delayMs);
  } else {
    backend.interceptor(request, response, next);
  }
};

/**
 * Starts an in-memory HTTP fake of the API on a free port. Its requests and
 * responses are validated against openapi.yaml. Callers assign to the returned
 * object's `content` and switches.
 */
const startFakeBackend = async () => {
  const backend = buildInitialState();
  const server = express()
    .use(express.json())
    .use(createSwitchHandler(backend))
    .use(validator)
    .use(createFakeRouter(backend))
    .use((error, request, response, next) => {
      console.error(
        `${request.method} ${request.url} violates openapi.yaml: ${error.message}`,
      );
      next(error);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(backend, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  });
};

module.exports = {startFakeBackend};
