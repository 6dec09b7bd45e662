import {setTimeout} from 'node:timers/promises';
import noop from 'lodash-es/noop.js';

const INTERVAL_MS = 60 * 60_000;

/**
 * Runs `task` at once, and again an hour after each run, until `signal` aborts.
 * Logs a failure. Resolves when the last run has ended.
 *
 * @param {(dependencies: object, signal: AbortSignal) => Promise<void>} task
 * @param {import('./createApp.js').Dependencies} dependencies
 * @param {AbortSignal} signal
 */
export const runHourly = async (task, dependencies, signal) => {
  while (!signal.aborted) {
    await task(dependencies, signal).catch(error =>
      dependencies.logger.warn({reason: error.message}, `${task.name} failed`),
    );
    await setTimeout(INTERVAL_MS, undefined, {signal}).catch(noop);
  }
};
