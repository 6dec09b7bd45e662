/**
 * @typedef {object} ImportProblem
 * @property {string} message Written for editors.
 * @property {number} [rowNumber] As a spreadsheet numbers its rows.
 * @property {string} [column]
 * @property {string} [value]
 */

export class InvalidImportError extends Error {
  /** @param {ImportProblem[]} problems */
  constructor(problems) {
    super(`The member file is invalid: ${problems[0].message}`);
    this.problems = problems;
  }
}
