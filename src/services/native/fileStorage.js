import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {Platform} from 'react-native';

// The iOS container path changes with each update, so callers hold relative paths.
const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

const TEMPORARY_PATH = resolvePath('write.tmp');

// Writes share the temporary file, and a read must not see a file that is being replaced.
const enqueueOperation = pLimit(1);

const unlinkIfPresent = async absolutePath => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};

const replaceFile = async (absolutePath, writeTemporaryFile) => {
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  await unlinkIfPresent(TEMPORARY_PATH);
  await writeTemporaryFile();
  // moveFile replaces an existing file on Android, and rejects on iOS.
  if (Platform.OS === 'ios') {
    await unlinkIfPresent(absolutePath);
  }
  await moveFile(TEMPORARY_PATH, absolutePath);
};

/** Files in the app's private directory. */
export const fileStorage = {
  /** Resolves to null when the file does not exist. */
  readText: path =>
    enqueueOperation(async () => {
      const absolutePath = resolvePath(path);
      return (await exists(absolutePath))
        ? readFile(absolutePath, 'utf8')
        : null;
    }),

  /** A failed write leaves no partial file. */
  writeText: (path, text) =>
    enqueueOperation(() =>
      replaceFile(resolvePath(path), () =>
        writeFile(TEMPORARY_PATH, text, 'utf8'),
      ),
    ),

  /** Copies the file at `sourceUri`, a file:// URI. */
  importFile: (path, sourceUri) =>
    enqueueOperation(() =>
      replaceFile(resolvePath(path), () =>
        copyFile(sourceUri.replace('file://', ''), TEMPORARY_PATH),
      ),
    ),

  getFileUri: async path => `file://${resolvePath(path)}`,

  removeFile: path =>
    enqueueOperation(() => unlinkIfPresent(resolvePath(path))),

  listFileNames: async directory => {
    const absolutePath = resolvePath(directory);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },
};
