import {promisify} from 'node:util';
import multer from 'multer';
import {BYTES_PER_MEGABYTE} from '../../resources/media/limits.js';
import {withTemporaryDirectory} from '../../resources/media/temporaryDirectory.js';
import {PageError} from '../errorPages.js';
import {formatCount} from '../formatters.js';
import {normalizeInputText} from './formValues.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 255;

export const getUploadName = file =>
  normalizeInputText(file.originalname).slice(0, MAX_FILE_NAME_LENGTH);

const createSizeError = maxMegabytes =>
  new PageError(
    413,
    `This file is larger than the limit of ${maxMegabytes} MB.`,
  );

const receiveFiles = async (
  request,
  {directory, maxMegabytes, maxFileCount},
) => {
  const parseMultipart = multer({
    dest: directory,
    defParamCharset: 'utf8',
    limits: {
      fileSize: maxMegabytes * BYTES_PER_MEGABYTE,
      files: maxFileCount,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).array('file');
  try {
    await promisify(parseMultipart)(request, request.res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw createSizeError(maxMegabytes);
    }
    if (error.code === 'LIMIT_FILE_COUNT') {
      throw new PageError(
        400,
        `Choose at most ${formatCount(maxFileCount, 'file')}.`,
      );
    }
    // Apart from file system errors, the request was malformed or aborted.
    throw error.syscall
      ? error
      : new PageError(400, 'The upload did not arrive intact. Try again.');
  }
  if (!request.files?.length) {
    throw new PageError(400, 'Choose a file.');
  }
  return request.files;
};

/**
 * Stores the files of the request's multipart field "file" for the duration of
 * `callback`, whose signal aborts when the browser disconnects.
 *
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {{request: import('express').Request, maxMegabytes: number, maxFileCount: number}} options
 * @param {(files: {path: string, originalname: string}[], signal: AbortSignal) => Promise<unknown>} callback
 */
export const withUploadedFiles = (
  dependencies,
  {request, maxMegabytes, maxFileCount},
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
    const files = await receiveFiles(request, {
      directory,
      maxMegabytes,
      maxFileCount,
    });
    return callback(files, controller.signal);
  });
};

export const withUploadedFile = (dependencies, options, callback) =>
  withUploadedFiles(
    dependencies,
    {...options, maxFileCount: 1},
    ([file], signal) => callback(file, signal),
  );
