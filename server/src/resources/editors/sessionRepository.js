export const deleteExpiredSessions = (pool, now) =>
  pool.query('DELETE FROM editor_sessions WHERE expire <= $1', [now]);
