import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `callback` on a dedicated connection that has no statement timeout. */
export const withClient = async (databaseUrl, callback) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await callback(client);
  } finally {
    await client.end();
  }
};
