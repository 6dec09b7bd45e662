import {CsvError} from 'csv-parse';
import {COLUMNS} from './columns.js';
import {readCsvRows, UTF8_HINT} from './csvFile.js';
import {InvalidImportError} from './InvalidImportError.js';

/**
 * @typedef {object} Header
 * @property {string} delimiter
 * @property {number} rowNumber
 * @property {number} endOffset The byte offset of the first row below the header.
 * @property {number} cellCount
 * @property {boolean} isBinary
 * @property {(typeof COLUMNS[number] & {index: number})[]} columns
 */

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
// A title row can mention one column name by chance.
const MIN_KNOWN_COLUMN_COUNT = 2;

const normalizeName = name =>
  name.toLowerCase().replace(/[\s\p{P}\p{Cf}]/gu, '');

const matchColumns = cells =>
  cells.flatMap((cell, index) =>
    COLUMNS.filter(({name}) => normalizeName(name) === normalizeName(cell)).map(
      column => ({...column, index}),
    ),
  );

/** @returns {Promise<Header[]>} Each of the first rows, read as a header. */
const listCandidates = async (filePath, delimiter) => {
  const candidates = [];
  const addCandidate = (cells, {records, bytes}) => {
    candidates.push({
      delimiter,
      rowNumber: records,
      endOffset: bytes,
      cellCount: cells.length,
      isBinary: cells.some(cell => cell.includes('\0')),
      columns: matchColumns(cells),
    });
  };
  try {
    await readCsvRows(filePath, {
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      on_record: addCandidate,
    }).toArray();
  } catch (error) {
    // Either the delimiter is wrong, or reading the members reports the same error.
    if (!(error instanceof CsvError)) {
      throw error;
    }
  }
  return candidates;
};

const listColumnProblems = ({columns, rowNumber}) =>
  COLUMNS.flatMap(({name, isRequired}) => {
    const count = columns.filter(column => column.name === name).length;
    const buildProblem = message => ({rowNumber, column: name, message});
    if (count > 1) {
      return buildProblem('The header has this column more than once.');
    }
    return count === 0 && isRequired
      ? buildProblem('The header lacks this column.')
      : [];
  });

/**
 * Finds the header below any title rows. The file's delimiter is the one that
 * splits a row into column names. Throws an InvalidImportError.
 *
 * @returns {Promise<Header>}
 */
export const findHeader = async filePath => {
  for (const delimiter of DELIMITERS) {
    const candidates = await listCandidates(filePath, delimiter);
    const header = candidates.find(
      ({columns}) => columns.length >= MIN_KNOWN_COLUMN_COUNT,
    );
    if (header) {
      const problems = listColumnProblems(header);
      if (problems.length > 0) {
        throw new InvalidImportError(problems);
      }
      return header;
    }
    // UTF-16 text and Excel workbooks contain NUL bytes.
    if (candidates.some(({isBinary}) => isBinary)) {
      throw new InvalidImportError([
        {message: `This file is not a CSV file in UTF-8. ${UTF8_HINT}`},
      ]);
    }
  }
  throw new InvalidImportError([
    {
      message: `The first ${MAX_HEADER_ROW_NUMBER} rows have no header. Add a row that names the columns member_id, display_name and referral_url, and save the file as “CSV UTF-8”.`,
    },
  ]);
};
