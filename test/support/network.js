import {setImmediate, setTimeout as sleep} from 'node:timers/promises';

const nodeFetch = global.fetch;
const pendingResponses = new Set();

const fetchWholeResponse = async (...args) => {
  const response = await nodeFetch(...args);
  await response.clone().arrayBuffer();
  return response;
};

/**
 * A response can arrive between two act() scopes. Releasing it through a fake
 * timer delivers it inside the scope of advanceTime.
 */
export const fetchInFakeTime = async (...args) => {
  // Jest restores real timers after the last test. A late response would then
  // start one in RTK Query, which keeps the worker from exiting.
  const {setTimeout: setFakeTimeout} = global;
  const pendingResponse = fetchWholeResponse(...args);
  pendingResponses.add(pendingResponse);
  try {
    return await pendingResponse;
  } finally {
    pendingResponses.delete(pendingResponse);
    await new Promise(resolve => setFakeTimeout(resolve));
  }
};

/** Resolves when every sent request has its response, or after `timeoutMs` of real time. */
export const waitForResponses = async timeoutMs => {
  await setImmediate();
  await Promise.race([
    Promise.allSettled(pendingResponses),
    sleep(timeoutMs, undefined, {ref: false}),
  ]);
};
