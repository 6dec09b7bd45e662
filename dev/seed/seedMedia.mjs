import {fileURLToPath} from 'node:url';
import {storeMedia} from '../../server/src/resources/media/storeMedia.js';
import {listFileNames} from './dataFiles.mjs';

/** @returns {Promise<Map<string, string>>} Stored media paths by file name. */
export const seedMedia = async dependencies => {
  const storeFile = async fileName => {
    const media = await storeMedia(dependencies, {
      sourcePath: fileURLToPath(new URL(`media/${fileName}`, import.meta.url)),
      originalName: fileName,
    });
    return [fileName, media.path];
  };

  const fileNames = await listFileNames('media');
  return new Map(await Promise.all(fileNames.map(storeFile)));
};
