import * as fileSystem from '@dr.pogodin/react-native-fs';
import {fileStorage} from '../fileStorage';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const {Platform} = require('react-native');
  const listChildPaths = directory =>
    [...mockFiles.keys()].filter(path => path.startsWith(`${directory}/`));
  const assertExists = path => {
    if (!mockFiles.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  };
  return {
    DocumentDirectoryPath: '/documents',
    exists: async path =>
      mockFiles.has(path) || listChildPaths(path).length > 0,
    mkdir: async () => {},
    readdir: async directory =>
      listChildPaths(directory).map(path => path.split('/').at(-1)),
    readFile: async path => {
      assertExists(path);
      return mockFiles.get(path);
    },
    writeFile: jest.fn(async (path, text) => mockFiles.set(path, text)),
    copyFile: async (sourcePath, path) =>
      mockFiles.set(path, mockFiles.get(sourcePath)),
    unlink: async path => {
      assertExists(path);
      mockFiles.delete(path);
    },
    moveFile: async (sourcePath, targetPath) => {
      if (Platform.OS === 'ios' && mockFiles.has(targetPath)) {
        throw new Error(`EEXIST: ${targetPath}`);
      }
      mockFiles.set(targetPath, mockFiles.get(sourcePath));
      mockFiles.delete(sourcePath);
    },
  };
});

beforeEach(() => mockFiles.clear());

it('reads null for a missing file', async () => {
  expect(await fileStorage.readText('lists/a.json')).toBeNull();
});

it('keeps the last of concurrent writes to one file', async () => {
  await Promise.all(
    ['first', 'second'].map(text =>
      fileStorage.writeText('lists/a.json', text),
    ),
  );

  expect(await fileStorage.readText('lists/a.json')).toBe('second');
});

it('keeps the previous content when a write fails midway', async () => {
  await fileStorage.writeText('lists/a.json', 'previous');
  fileSystem.writeFile.mockImplementationOnce(async path => {
    mockFiles.set(path, 'part');
    throw new Error('ENOSPC');
  });

  await expect(
    fileStorage.writeText('lists/a.json', 'partial'),
  ).rejects.toThrow('ENOSPC');

  expect(await fileStorage.readText('lists/a.json')).toBe('previous');
});

it('imports a file from its URI', async () => {
  mockFiles.set('/caches/capture.png', 'pixels');

  await fileStorage.importFile('cards/a.png', 'file:///caches/capture.png');

  expect(await fileStorage.readText('cards/a.png')).toBe('pixels');
});

it('removes a file', async () => {
  await fileStorage.writeText('downloads/a.json', 'a');
  await fileStorage.writeText('downloads/b.json', 'b');

  await fileStorage.removeFile('downloads/a.json');

  expect(await fileStorage.listFileNames('downloads')).toEqual(['b.json']);
});

it('ignores the removal of a missing file', async () => {
  await expect(
    fileStorage.removeFile('downloads/a.json'),
  ).resolves.toBeUndefined();
});
