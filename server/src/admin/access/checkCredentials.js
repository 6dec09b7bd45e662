import {ipKeyGenerator} from 'express-rate-limit';
import {authenticateEditor} from '../../resources/editors/passwords.js';
import {
  decrementAttemptCount,
  incrementAttemptCount,
} from '../../resources/editors/signInAttemptRepository.js';

const MAX_FAILURES_PER_MINUTE = 10;

export const THROTTLED_MESSAGE = `There were ${MAX_FAILURES_PER_MINUTE} failed sign-ins from your network. Wait a minute, then try again.`;

/**
 * Checks a password, unless the client address has failed too often. Attempts
 * are counted in PostgreSQL before the check, so the limit holds across
 * instances and for parallel requests.
 *
 * @returns {Promise<{editor?: object, isThrottled: boolean}>}
 */
export const checkCredentials = async ({pool, clock}, request, credentials) => {
  const now = clock.now();
  const clientAddress = ipKeyGenerator(request.ip);
  const attemptCount = await incrementAttemptCount(pool, {
    clientAddress,
    now,
    expiresAt: new Date(now.getTime() + 60_000),
  });
  if (attemptCount > MAX_FAILURES_PER_MINUTE) {
    return {isThrottled: true};
  }
  const editor = await authenticateEditor(pool, credentials);
  if (editor) {
    await decrementAttemptCount(pool, clientAddress);
  }
  return {editor, isThrottled: false};
};
