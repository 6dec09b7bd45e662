import {CsvError} from 'csv-parse';
import {readCsvRows, UTF8_HINT} from './csvFile.js';
import {findHeader} from './findHeader.js';
import {InvalidImportError} from './InvalidImportError.js';

const BATCH_ROW_COUNT = 500;

const isBlank = cell => cell.trim() === '';

/** Returns what is wrong with `cell`, whose normalized form is `value`, if anything. */
const checkCell = (cell, {value, column}) => {
  if (cell.includes('\uFFFD')) {
    return `This cell is not in UTF-8. ${UTF8_HINT}`;
  }
  if (value ? column.isValid(value) : !column.isRequired) {
    return undefined;
  }
  return isBlank(cell) ? 'This cell is empty.' : column.message;
};

/** Returns the row's member, which is usable only if the row has no problems. */
const parseRow = (cells, {rowNumber, header, options}) => {
  const member = {rowNumber};
  if (!cells.slice(header.cellCount).every(isBlank)) {
    const message = `This row has ${cells.length} cells, but the header has ${header.cellCount}. Put quotation marks around a value that contains the separator.`;
    return {member, problems: [{rowNumber, message}]};
  }

  const problems = [];
  for (const column of header.columns) {
    const cell = cells[column.index] ?? '';
    const value = column.normalizeValue(cell, options);
    member[column.field] = value || null;
    const message = checkCell(cell, {value, column});
    if (message) {
      problems.push({rowNumber, column: column.name, value: cell, message});
    }
  }
  return {member, problems};
};

/**
 * Streams the file as batches of valid members and the problems of the other
 * rows. Throws an InvalidImportError when the rest of the file is unreadable.
 *
 * @param {string} filePath
 * @param {{businessDomain?: string}} options
 */
export async function* readMemberBatches(filePath, options) {
  const header = await findHeader(filePath);
  const rows = readCsvRows(filePath, {
    delimiter: header.delimiter,
    start: header.endOffset,
  });
  let {rowNumber} = header;
  let batch = {members: [], problems: []};
  try {
    for await (const cells of rows) {
      rowNumber++;
      if (cells.every(isBlank)) {
        continue;
      }
      const {member, problems} = parseRow(cells, {rowNumber, header, options});
      if (problems.length === 0) {
        batch.members.push(member);
      }
      batch.problems.push(...problems);
      if (batch.members.length + batch.problems.length >= BATCH_ROW_COUNT) {
        yield batch;
        batch = {members: [], problems: []};
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new InvalidImportError([
      {
        rowNumber: header.rowNumber + error.records + 1,
        message:
          'This row cannot be read. Look for a quotation mark that is misplaced or never closed.',
      },
    ]);
  }
  yield batch;
}
