// A URL can hold a device ID, a member ID or a search term, so the log has the
// OpenAPI path template, or else the first path segment.
const getRoutePattern = request =>
  request.openapi?.openApiRoute ?? request.originalUrl.match(/^\/?[a-z]*/)[0];

export const createRequestLogger = logger => (request, response, next) => {
  const startTime = performance.now();
  response.on('close', () =>
    logger.info(
      {
        method: request.method,
        route: getRoutePattern(request),
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      },
      response.writableFinished ? 'request completed' : 'request aborted',
    ),
  );
  next();
};
