import {parseDatabaseUrl} from '../config.js';
import {createPool} from '../db/createPool.js';

/** Runs `callback` with a pool for DATABASE_URL, then closes the pool. */
export const withCommandPool = async callback => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const pool = createPool({databaseUrl, logger: console});
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
};
