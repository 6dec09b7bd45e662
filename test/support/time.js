import {act} from '@testing-library/react-native';
import {waitForResponses} from './network';

export const INITIAL_TIME = '2027-06-08T10:00:00Z';

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 200;

/** Runs the timers of the next `durationMs`, and lets pending requests complete. */
export const advanceTime = durationMs =>
  act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await waitForResponses(POLL_INTERVAL_MS);
  });

/**
 * Retries `callback` until it stops throwing, and returns its result. While a
 * request is pending, fake time advances in step with real time; `waitFor` would
 * expire before the response.
 */
export const waitUntil = async callback => {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    try {
      return callback();
    } catch {
      await advanceTime(POLL_INTERVAL_MS);
    }
  }
  return callback();
};

/** Advances time until `promise` settles, and returns its result. */
export const waitForPromise = async promise => {
  const handleSettled = jest.fn();
  promise.then(handleSettled, handleSettled);
  await waitUntil(() => expect(handleSettled).toHaveBeenCalled());
  return promise;
};
