// An invitation is the password link of an account that has no password yet.
import {createHash, randomBytes} from 'node:crypto';

const LINK_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const hashToken = token => createHash('sha256').update(token).digest('hex');

/**
 * Replaces the account's link. Only the hash of its token is stored.
 *
 * @returns {Promise<{token: string, expiresAt: Date}>}
 */
export const issuePasswordLink = async (pool, {id, now}) => {
  const token = randomBytes(24).toString('hex');
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_MS);
  await pool.query(
    'UPDATE editors SET link_token_hash = $2, link_expires_at = $3 WHERE id = $1',
    [id, hashToken(token), expiresAt],
  );
  return {token, expiresAt};
};

/** Returns undefined for a link that is unknown, used, replaced or expired. */
export const findLinkAccount = async (pool, {token, now}) => {
  const {rows} = await pool.query(
    `SELECT email, role, password_hash IS NULL AS "isPending" FROM editors
     WHERE link_token_hash = $1 AND link_expires_at > $2`,
    [hashToken(token), now],
  );
  return rows[0];
};

/** Invalidates the link. Returns false when another request already has. */
export const consumePasswordLink = async (pool, token) => {
  const {rowCount} = await pool.query(
    'UPDATE editors SET link_token_hash = NULL WHERE link_token_hash = $1',
    [hashToken(token)],
  );
  return rowCount > 0;
};
