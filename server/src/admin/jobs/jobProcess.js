// The entry point of the child process that runJob starts.
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import noop from 'lodash-es/noop.js';
import {createPool} from '../../db/createPool.js';
import {
  prepareMedia,
  prepareMediaUpgrade,
} from '../../resources/media/prepareMedia.js';
import {importMembers} from '../../resources/profiles/import/importMembers.js';
import {serializeError} from './jobErrors.js';

const JOBS = {
  importMembers: ({databaseUrl, ...options}) =>
    // A lost connection also fails the job, which the server logs.
    importMembers(createPool({databaseUrl, logger: {warn: noop}}), options),
  prepareMedia,
  prepareMediaUpgrade,
};

new Worker(new URL('memoryWatchdog.js', import.meta.url)).unref();
// Exiting rolls the job's transaction back when the server has died.
process.on('disconnect', () => process.exit(1));

const [{name, options}] = await once(process, 'message');
const outcome = await JOBS[name](options).then(
  result => ({result}),
  error => ({error: serializeError(error)}),
);
process.send({outcome}, () => process.exit(0));
