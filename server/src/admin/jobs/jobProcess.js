// The entry point of the child process that runJob starts.
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import noop from 'lodash-es/noop.js';
import {createPool} from '../../db/createPool.js';
import {serializeError} from './jobErrors.js';

// The module that exports each job. A process loads the libraries of its own job only.
const MODULES_BY_JOB = {
  buildXliffDownload: '../xliff/buildDownload.js',
  importMembers: '../../resources/profiles/import/importMembers.js',
  prepareMedia: '../../resources/media/prepareMedia.js',
  prepareMediaUpgrade: '../../resources/media/prepareMedia.js',
  readXliffUploads: '../xliff/readUploads.js',
};

/** A job that is given a `databaseUrl` takes a pool as its first argument. */
const callJob = async (name, {databaseUrl, ...options}) => {
  const {[name]: job} = await import(MODULES_BY_JOB[name]);
  // A lost connection also fails the job, which the server logs.
  return databaseUrl
    ? job(createPool({databaseUrl, logger: {warn: noop}}), options)
    : job(options);
};

new Worker(new URL('memoryWatchdog.js', import.meta.url)).unref();
// Exiting rolls the job's transaction back when the server has died.
process.on('disconnect', () => process.exit(1));

const [{name, options}] = await once(process, 'message');
const outcome = await callJob(name, options).then(
  result => ({result}),
  error => ({error: serializeError(error)}),
);
process.send({outcome}, () => process.exit(0));
