import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {parse} from 'csv-parse';
import noop from 'lodash-es/noop.js';
import {InvalidImportError} from './InvalidImportError.js';

const MAX_ROW_KILOBYTES = 64;
const MAX_ROW_BYTES = MAX_ROW_KILOBYTES * 1024;

export const UTF8_HINT =
  'In Excel, choose File > Save As > “CSV UTF-8”. In LibreOffice, save as “Text CSV” with the character set “Unicode (UTF-8)”.';

// max_record_size does not count delimiters, so it misses a row of empty cells.
async function* rejectEndlessRow(chunks) {
  for await (const chunk of chunks) {
    const hasLineEnd = chunk.includes('\n') || chunk.includes('\r');
    if (chunk.length === MAX_ROW_BYTES && !hasLineEnd) {
      throw new InvalidImportError([
        {message: `A row is longer than the limit of ${MAX_ROW_KILOBYTES} KB.`},
      ]);
    }
    yield chunk;
  }
}

/**
 * Streams the file's rows, empty ones included. Bytes that are not UTF-8 become
 * U+FFFD. Iteration throws an InvalidImportError, or a CsvError for malformed quoting.
 *
 * @param {string} filePath
 * @param {import('csv-parse').Options & {start?: number}} options `start` is a byte offset.
 * @returns {import('node:stream').Readable}
 */
export const readCsvRows = (filePath, {start, ...options}) =>
  pipeline(
    createReadStream(filePath, {start, highWaterMark: MAX_ROW_BYTES}),
    rejectEndlessRow,
    parse({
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
