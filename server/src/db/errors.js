const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// SQLSTATE classes: connection exception, invalid authorization, invalid
// catalog name, insufficient resources and operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

// pg raises these without a code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client has encountered a connection error|SASL: )/;

export const isDatabaseUnavailable = error =>
  error.syscall === 'connect' ||
  SOCKET_ERROR_CODES.has(error.code) ||
  UNAVAILABLE_SQLSTATE_PATTERN.test(error.code) ||
  DRIVER_MESSAGE_PATTERN.test(error.message);

/** The operator's message for an error that `isDatabaseUnavailable` accepts. */
export const describeDatabaseError = error =>
  `Cannot use the database at DATABASE_URL: ${error.message || error.code}.\n` +
  'Start PostgreSQL and set DATABASE_URL to its URL, such as ' +
  'postgres://user:password@localhost:5432/tilia';

/** A save was based on a revision that is no longer the row's current one. */
export class RevisionConflictError extends Error {
  constructor({id, revision}) {
    super(`Row ${id} was changed or deleted after revision ${revision}.`);
  }
}
