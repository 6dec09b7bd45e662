import {gzipSync} from 'node:zlib';

// A smaller body fits one network packet without compression.
const MIN_GZIP_LENGTH = 1024;

export const acceptsGzip = request =>
  request.acceptsEncodings('gzip') === 'gzip';

/**
 * Compresses the text that a route sends with `response.json` or `response.send`.
 * For a page of text, one zlib call costs much less than the stream of `compression`.
 */
export const gzipResponse = (request, response, next) => {
  const sendBody = response.send.bind(response);
  response.send = text => {
    response.vary('Accept-Encoding');
    if (text.length < MIN_GZIP_LENGTH || !acceptsGzip(request)) {
      return sendBody(text);
    }
    response.set('Content-Encoding', 'gzip');
    return sendBody(gzipSync(text, {level: 1}));
  };
  next();
};
