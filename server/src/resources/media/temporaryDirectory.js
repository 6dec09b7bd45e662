import {mkdir, mkdtemp, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {withMediaDirectoryError} from './MediaDirectoryError.js';

// /media serves no path with a segment that starts with a dot.
const PARENT_DIRECTORY_NAME = '.tmp';
const MAX_AGE_MS = 24 * 60 * 60 * 1000;

const removeDirectory = directory =>
  rm(directory, {recursive: true, force: true});

// A directory's name starts with its creation time. Only a killed process
// leaves one behind.
const removeAbandonedDirectories = async (parentDirectory, now) => {
  for (const name of await readdir(parentDirectory)) {
    if (now - Number.parseInt(name, 10) > MAX_AGE_MS) {
      await removeDirectory(path.join(parentDirectory, name));
    }
  }
};

const ignoreExistingDirectory = error => {
  if (error.code !== 'EEXIST') {
    throw error;
  }
};

const createTemporaryDirectory = async ({config, clock}) => {
  const now = clock.now().getTime();
  const parentDirectory = path.join(
    config.mediaDirectory,
    PARENT_DIRECTORY_NAME,
  );
  // With `recursive`, Node reports a read-only or full volume as ENOENT.
  await mkdir(config.mediaDirectory, {recursive: true});
  await mkdir(parentDirectory).catch(ignoreExistingDirectory);
  await removeAbandonedDirectories(parentDirectory, now);
  return mkdtemp(path.join(parentDirectory, `${now}-`));
};

/**
 * Runs `callback` with an empty directory on the media volume, then removes
 * the directory. Throws a MediaDirectoryError.
 */
export const withTemporaryDirectory = (dependencies, callback) =>
  withMediaDirectoryError(async () => {
    const directory = await createTemporaryDirectory(dependencies);
    try {
      return await callback(directory);
    } finally {
      await removeDirectory(directory);
    }
  });
