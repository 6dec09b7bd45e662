import {parseStoredData} from './storageFormat';

/** @param {import('./storageFormat').StorageFormat} format */
export const writeJsonFile = (fileStorage, path, format, data) =>
  fileStorage.writeText(path, JSON.stringify({version: format.version, data}));

/**
 * Resolves to null for a file that is missing, unreadable or of the wrong shape.
 *
 * @param {import('./storageFormat').StorageFormat} format
 */
export const readJsonFile = async (fileStorage, path, format) => {
  try {
    const text = await fileStorage.readText(path);
    return text === null ? null : parseStoredData(format, JSON.parse(text));
  } catch {
    return null;
  }
};
