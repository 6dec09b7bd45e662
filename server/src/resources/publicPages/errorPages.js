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
