import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `isSatisfied` resolves to true. The test's timeout bounds the wait. */
export const waitUntil = async isSatisfied => {
  while (!(await isSatisfied())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
  }
};
