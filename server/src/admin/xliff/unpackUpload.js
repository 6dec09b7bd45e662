import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {unzipSync} from 'fflate';
import {BYTES_PER_MEGABYTE} from '../../resources/media/limits.js';
import {MAX_UPLOAD_MEGABYTES} from './limits.js';
import {InvalidXliffError} from './parseXliff.js';

const unzipFiles = bytes => {
  let totalSize = 0;
  const filterEntry = ({name, originalSize}) => {
    // macOS adds a hidden companion for each file.
    const isXliff = /^[^.].*\.(xlf|\w*xliff)$/i.test(path.basename(name));
    totalSize += isXliff ? originalSize : 0;
    if (totalSize > MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new InvalidXliffError(
        `Unpacked, this archive is larger than the limit of ${MAX_UPLOAD_MEGABYTES} MB.`,
      );
    }
    return isXliff;
  };
  try {
    return Object.entries(unzipSync(bytes, {filter: filterEntry}));
  } catch (cause) {
    throw cause instanceof InvalidXliffError
      ? cause
      : new InvalidXliffError(
          'This archive is damaged or has a password. Unpack it, and choose its files.',
          {cause},
        );
  }
};

/** @returns {Promise<[string, Uint8Array][]>} The upload's name and bytes, or those of its XLIFF files. */
export const unpackUpload = async upload => {
  const bytes = await readFile(upload.path);
  if (!/\.zip$/i.test(upload.originalname)) {
    return [[upload.originalname, bytes]];
  }
  const entries = unzipFiles(bytes);
  if (entries.length === 0) {
    throw new InvalidXliffError('This archive holds no XLIFF file.');
  }
  return entries;
};
