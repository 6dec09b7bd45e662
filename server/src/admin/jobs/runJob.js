import {fork} from 'node:child_process';
import {once} from 'node:events';
import pLimit from 'p-limit';
import {deserializeError, JobMemoryError} from './jobErrors.js';

// Without limits, V8 lets the garbage of a long import grow past 150 MB.
const HEAP_LIMITS = ['--max-semi-space-size=4', '--max-old-space-size=256'];

// The watchdog and the kernel send SIGKILL. V8 aborts at its heap limit.
const OUT_OF_MEMORY_SIGNALS = ['SIGKILL', 'SIGABRT'];

// One large photo can take all the memory that a job process is allowed.
const enqueueJob = pLimit(1);

/** Settles once the process has ended, and so has released its memory and files. */
const runJobProcess = async ({name, options, signal}) => {
  signal.throwIfAborted();
  const child = fork(new URL('jobProcess.js', import.meta.url), {
    execArgv: HEAP_LIMITS,
    serialization: 'advanced',
  });
  let outcome;
  // Under `node --watch`, Node also sends messages of its own.
  child.on('message', message => {
    outcome ??= message.outcome;
  });
  child.send({name, options});

  const killChild = () => child.kill();
  signal.addEventListener('abort', killChild);
  const [exitCode, signalName] = await once(child, 'close');
  signal.removeEventListener('abort', killChild);

  if (!outcome) {
    signal.throwIfAborted();
    const ErrorClass = OUT_OF_MEMORY_SIGNALS.includes(signalName)
      ? JobMemoryError
      : Error;
    throw new ErrorClass(
      `The ${name} process ended with ${signalName ?? exitCode}.`,
    );
  }
  if (outcome.error) {
    throw deserializeError(outcome.error);
  }
  return outcome.result;
};

/**
 * Queues a job for a short-lived process, so that decoding a photo or parsing a
 * million rows takes neither the server's memory nor its event loop.
 *
 * @param {object} job
 * @param {string} job.name One of the jobs of jobProcess.js.
 * @param {object} job.options The job's argument.
 * @param {AbortSignal} job.signal Kills the process, which rolls its transaction back.
 */
export const runJob = job => enqueueJob(runJobProcess, job);
