import noop from 'lodash-es/noop.js';
import pg from 'pg';

// A connection and a query together time out well before the app's 15 seconds.
const CONNECTION_TIMEOUT_MS = 3000;
const STATEMENT_TIMEOUT_MS = 4000;
// The client-side timeout applies when PostgreSQL stops responding altogether.
const QUERY_TIMEOUT_MS = 5000;

export const createPool = ({databaseUrl, logger}) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection crashes the process unless both the client and the pool
  // have an error listener. The pool repeats an idle client's event.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({reason: error.message}, 'database connection lost'),
    ),
  );
  pool.on('error', noop);
  return pool;
};
