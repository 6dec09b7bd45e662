// The entry point of the child process that runJob starts.
import {once} from 'node:events';
import noop from 'lodash-es/noop.js';
import {createPool} from '../../db/createPool.js';
import {storeMedia} from '../../resources/media/storeMedia.js';
import {importMembers} from '../../resources/profiles/import/importMembers.js';
import {serializeError} from './jobErrors.js';

const JOBS = {importMembers, storeMedia};

// Exiting rolls the job's transaction back when the server has died.
process.on('disconnect', () => process.exit(1));

const [{name, config, now, options}] = await once(process, 'message');
const dependencies = {
  config,
  // A lost connection also fails the job, which the server logs.
  pool: createPool({databaseUrl: config.databaseUrl, logger: {warn: noop}}),
  clock: {now: () => now},
};
const outcome = await JOBS[name](dependencies, options).then(
  result => ({result}),
  error => ({error: serializeError(error)}),
);
process.send(outcome, () => process.exit(0));
