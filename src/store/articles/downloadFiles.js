import {extractPlainText} from '../../utils/markdown';
import {normalizeSearchText} from '../../utils/search';
import {readJsonFile, writeJsonFile} from '../persistence/jsonFiles';
import {downloadFileFormat} from './articleFormats';

const DIRECTORY = 'downloads';
const EXTENSION = '.json';

const getFilePath = newsletterId => `${DIRECTORY}/${newsletterId}${EXTENSION}`;

/**
 * @returns {Promise<{
 *   newsletter: import('../../services/api/types').Newsletter,
 *   bodySearchText: string,
 * } | null>}
 */
export const readDownloadFile = (fileStorage, newsletterId) =>
  readJsonFile(fileStorage, getFilePath(newsletterId), downloadFileFormat);

export const writeDownloadFile = (fileStorage, newsletter) =>
  writeJsonFile(fileStorage, getFilePath(newsletter.id), downloadFileFormat, {
    newsletter,
    bodySearchText: normalizeSearchText(
      extractPlainText(newsletter.bodyMarkdown),
    ),
  });

/** A file that cannot be removed now is removed by the purge of a later launch. */
export const removeDownloadFiles = (fileStorage, newsletterIds) =>
  Promise.allSettled(
    newsletterIds.map(id => fileStorage.removeFile(getFilePath(id))),
  );

export const listDownloadFileIds = async fileStorage => {
  const fileNames = await fileStorage.listFileNames(DIRECTORY);
  return fileNames.map(fileName => fileName.replace(EXTENSION, ''));
};
