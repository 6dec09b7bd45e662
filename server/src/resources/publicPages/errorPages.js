import {createErrorHandler} from '../../middleware/errorHandler.js';
import {getVisitorLanguage} from './languages.js';
import {createPageSender} from './rendering.js';

/** Mounted beside the pages' router, it also gets the errors of earlier middleware. */
export const createPublicErrorHandler = ({config, logger}) => {
  const sendPage = createPageSender(config);

  return createErrorHandler(logger, (response, {status}) => {
    const isTemporary = status === 429 || status >= 500;
    sendPage(response, isTemporary ? 'error' : 'unavailable', {
      lang: getVisitorLanguage(response.req),
    });
  });
};

/** For an API route that opens in a browser. Other clients get the problem document. */
export const createBrowserErrorHandler = dependencies => {
  const sendErrorPage = createPublicErrorHandler(dependencies);
  return (error, request, response, next) =>
    request.accepts('application/problem+json', 'html') === 'html'
      ? sendErrorPage(error, request, response, next)
      : next(error);
};
