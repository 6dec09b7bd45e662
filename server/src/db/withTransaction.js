/** Runs `callback` with a client inside a transaction, and returns its result. */
export const withTransaction = async (pool, callback) => {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls the transaction back, also when the
    // connection cannot respond to a ROLLBACK.
    client.release(true);
    throw error;
  }
};
