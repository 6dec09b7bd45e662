import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {parse} from 'csv-parse';
import noop from 'lodash-es/noop.js';
import {InvalidImportError} from './InvalidImportError.js';

const MAX_ROW_KILOBYTES = 64;
const MAX_ROW_BYTES = MAX_ROW_KILOBYTES * 1024;

const ENCODING_MESSAGE =
  'This file is not a CSV file in UTF-8. In Excel, choose File > Save As > “CSV UTF-8”. In LibreOffice, save as “Text CSV” with the character set “Unicode (UTF-8)”.';

const createFileError = message => new InvalidImportError([{message}]);

/** Passes the bytes on while they are UTF-8 text. */
async function* validateChunks(chunks) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  try {
    for await (const chunk of chunks) {
      const text = decoder.decode(chunk, {stream: true});
      // max_record_size does not count delimiters, so it misses a row of empty cells.
      if (chunk.length === MAX_ROW_BYTES && !/[\r\n]/.test(text)) {
        throw createFileError(
          `A row is longer than the limit of ${MAX_ROW_KILOBYTES} KB.`,
        );
      }
      yield chunk;
    }
    decoder.decode();
  } catch (error) {
    throw error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? createFileError(ENCODING_MESSAGE)
      : error;
  }
}

/**
 * Streams the file's rows, empty ones included. Iteration throws an
 * InvalidImportError, or a CsvError for malformed quoting.
 *
 * @param {string} filePath
 * @param {import('csv-parse').Options & {start?: number}} options `start` is a byte offset.
 * @returns {import('node:stream').Readable}
 */
export const readCsvRows = (filePath, {start, ...options}) =>
  pipeline(
    createReadStream(filePath, {start, highWaterMark: MAX_ROW_BYTES}),
    validateChunks,
    parse({
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      max_record_size: MAX_ROW_BYTES,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      ...options,
    }),
    // The parser is destroyed with the same error, which its iterator then throws.
    noop,
  );
