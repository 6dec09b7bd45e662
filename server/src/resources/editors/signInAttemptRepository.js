export const deleteExpiredAttempts = (pool, now) =>
  pool.query('DELETE FROM sign_in_attempts WHERE expires_at <= $1', [now]);

/**
 * Counts one attempt, and returns the count of the client's current window.
 * `expiresAt` applies when the attempt opens a new window.
 */
export const incrementAttemptCount = async (
  pool,
  {clientAddress, now, expiresAt},
) => {
  await deleteExpiredAttempts(pool, now);
  const {rows} = await pool.query(
    `INSERT INTO sign_in_attempts (client_address, attempt_count, expires_at)
     VALUES ($1, 1, $2)
     ON CONFLICT (client_address) DO UPDATE
       SET attempt_count = sign_in_attempts.attempt_count + 1
     RETURNING attempt_count AS "attemptCount"`,
    [clientAddress, expiresAt],
  );
  return rows[0].attemptCount;
};

export const decrementAttemptCount = (pool, clientAddress) =>
  pool.query(
    `UPDATE sign_in_attempts SET attempt_count = attempt_count - 1
     WHERE client_address = $1`,
    [clientAddress],
  );
