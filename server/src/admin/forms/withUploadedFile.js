import {promisify} from 'node:util';
import multer from 'multer';
import {BYTES_PER_MEGABYTE} from '../../resources/media/limits.js';
import {withTemporaryDirectory} from '../../resources/media/temporaryDirectory.js';
import {PageError} from '../errorPages.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const createSizeError = maxMegabytes =>
  new PageError(
    413,
    `This file is larger than the limit of ${maxMegabytes} MB.`,
  );

const receiveFile = async (request, {directory, maxMegabytes}) => {
  const parseMultipart = multer({
    dest: directory,
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxMegabytes * BYTES_PER_MEGABYTE,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).single('file');
  try {
    await promisify(parseMultipart)(request, request.res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw createSizeError(maxMegabytes);
    }
    // Apart from file system errors, the request was malformed or aborted.
    throw error.syscall
      ? error
      : new PageError(400, 'The upload did not arrive intact. Try again.');
  }
  if (!request.file) {
    throw new PageError(400, 'Choose a file.');
  }
  return request.file;
};

/**
 * Stores the request's multipart field "file" for the duration of `callback`,
 * whose signal aborts when the browser disconnects.
 *
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {{request: import('express').Request, maxMegabytes: number}} options
 * @param {(file: {path: string, originalname: string}, signal: AbortSignal) => Promise<unknown>} callback
 */
export const withUploadedFile = (
  dependencies,
  {request, maxMegabytes},
  callback,
) => {
  const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES;
  if (Number(request.get('Content-Length')) > maxBytes) {
    throw createSizeError(maxMegabytes);
  }
  const controller = new AbortController();
  request.res.on('close', () => controller.abort(new PageError(400)));

  return withTemporaryDirectory(dependencies, async directory => {
    // multer would wait forever for the events of a request that has already closed.
    if (request.readableAborted) {
      throw new PageError(400);
    }
    const file = await receiveFile(request, {directory, maxMegabytes});
    return callback(file, controller.signal);
  });
};
