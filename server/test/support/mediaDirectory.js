import fs, {readdir} from 'node:fs/promises';
import {syncBuiltinESMExports} from 'node:module';
import path from 'node:path';
import {mock} from 'node:test';

const listTemporaryEntries = ({config}) =>
  readdir(path.join(config.mediaDirectory, '.tmp'));

/** Lists the stored files and whatever running or failed uploads hold. */
export const listMediaEntries = async server => {
  const names = await readdir(server.config.mediaDirectory);
  return names.includes('.tmp')
    ? [
        ...names.filter(name => name !== '.tmp'),
        ...(await listTemporaryEntries(server)),
      ]
    : names;
};

/**
 * Runs `callback` while a function of node:fs/promises fails with `code`.
 * Permissions cannot cause such a failure when the tests run as root.
 */
export const withFileSystemError = async ({functionName, code}, callback) => {
  const failingFunction = mock.method(fs, functionName, async () => {
    throw Object.assign(new Error(code), {code, syscall: functionName});
  });
  syncBuiltinESMExports();
  try {
    return await callback();
  } finally {
    failingFunction.mock.restore();
    syncBuiltinESMExports();
  }
};
