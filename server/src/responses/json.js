import {gzipSync} from 'node:zlib';

// A smaller body fits one network packet without compression.
const MIN_GZIP_LENGTH = 1024;
// For a page of text, synchronous gzip at level 1 costs less than the stream and
// the thread pool of the compression middleware, and its result can be cached.
const GZIP_OPTIONS = {level: 1};

/** @returns {{text: string, gzipped: Buffer | null}} */
export const encodeJson = body => {
  const text = JSON.stringify(body);
  return {
    text,
    gzipped:
      text.length >= MIN_GZIP_LENGTH ? gzipSync(text, GZIP_OPTIONS) : null,
  };
};

export const sendEncodedJson = (response, {text, gzipped}) => {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Vary', 'Accept-Encoding');
  if (gzipped && response.req.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip');
    response.send(gzipped);
  } else {
    response.send(text);
  }
};

/** Like `response.json`, with gzip for clients that accept it. */
export const sendJson = (response, body) =>
  sendEncodedJson(response, encodeJson(body));
