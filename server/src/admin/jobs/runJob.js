import {fork} from 'node:child_process';
import {deserializeError} from './jobErrors.js';

// Without limits, V8 lets the garbage of a long import grow past 150 MB.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=256'];

/**
 * Runs a job in a short-lived process, so that decoding a photo or parsing a
 * million rows takes neither the server's memory nor its event loop.
 *
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {object} job
 * @param {'importMembers' | 'storeMedia'} job.name
 * @param {object} job.options The second argument of that function.
 * @param {AbortSignal} [job.signal] Kills the process, which rolls its transaction back.
 */
export const runJob = ({config, clock}, {name, options, signal}) =>
  new Promise((resolve, reject) => {
    const child = fork(new URL('jobProcess.js', import.meta.url), {
      execArgv: HEAP_LIMITS,
      serialization: 'advanced',
      signal,
    });
    // Under `node --watch`, Node also sends messages of its own.
    child.on('message', ({result, error}) => {
      if (error) {
        reject(deserializeError(error));
      } else if (result) {
        resolve(result);
      }
    });
    child.on('error', error => reject(signal?.reason ?? error));
    child.on('close', (exitCode, signalName) =>
      reject(
        new Error(`The ${name} process ended with ${signalName ?? exitCode}.`),
      ),
    );
    child.send({name, config, now: clock.now(), options});
  });
