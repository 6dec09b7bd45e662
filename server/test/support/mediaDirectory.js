import {readdir} from 'node:fs/promises';
import path from 'node:path';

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
