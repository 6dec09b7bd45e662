import memoize from 'lodash-es/memoize.js';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {
  findSnapshot,
  SHARED_UNIT,
} from '../../resources/contentItems/historyRepository.js';
import {InvalidXliffError, parseXliff} from './parseXliff.js';
import {translateVersion} from './translateVersion.js';
import {parseFields} from './units.js';
import {unpackUpload} from './unpackUpload.js';

/**
 * What one file gives: an `error`, or a translation.
 *
 * @typedef {object} FileResult
 * @property {string} fileName
 * @property {string} [error]
 * @property {string} [otherItemId] With an `error`, the item that the file names.
 * @property {string} [lang]
 * @property {Record<string, string>} [fields]
 * @property {string[]} [gaps]
 * @property {string[]} [warnings]
 * @property {number} [exportedRevision] The item's revision at the export.
 * @property {number} [sourceRevision] That of the original which was translated.
 */

/** Tools write "de" as "de-DE", and Norwegian as "no". */
const resolveLanguage = languageTag => {
  const lang = languageTag
    ?.toLowerCase()
    .split(/[-_]/)[0]
    .replace(/^n[no]$/, 'nb');
  if (!LANGUAGE_CODES.includes(lang)) {
    throw new InvalidXliffError(
      languageTag
        ? `Its language, “${languageTag}”, is not one of the app’s.`
        : 'It names no target language.',
    );
  }
  return lang;
};

const loadOriginal = async (pool, {itemId, versionFields, revision}) => {
  const shared = await findSnapshot(pool, {
    itemId,
    unit: SHARED_UNIT,
    revision,
  });
  if (!shared) {
    throw new InvalidXliffError(
      'The text that it was exported from is not in the history. Export it again.',
    );
  }
  const {fields, sourceRevision} = await findSnapshot(pool, {
    itemId,
    unit: shared.originalLang,
    revision,
  });
  return {parsedFields: parseFields(versionFields, fields), sourceRevision};
};

const describeFailure = error => {
  if (!(error instanceof InvalidXliffError)) {
    throw error;
  }
  return {error: error.message};
};

/**
 * A job that reads XLIFF files, and ZIP archives of them, as translations of an item.
 *
 * @param {{path: string, originalname: string}[]} options.uploads
 * @returns {Promise<FileResult[]>}
 */
export const readXliffUploads = async (
  pool,
  {uploads, itemId, versionFields},
) => {
  const getOriginal = memoize(revision =>
    loadOriginal(pool, {itemId, versionFields, revision}),
  );

  const readTranslation = async file => {
    if (!file.itemId) {
      throw new InvalidXliffError(
        'It does not say which item it is for. Ask for the translation in the exported file itself, not in a converted copy.',
      );
    }
    if (file.itemId !== itemId) {
      return {
        error: 'It belongs to another item.',
        otherItemId: file.itemId,
      };
    }
    const lang = resolveLanguage(file.languageTag);
    const {parsedFields, sourceRevision} = await getOriginal(file.revision);
    const version = translateVersion(parsedFields, file.targetsById);
    return {lang, exportedRevision: file.revision, sourceRevision, ...version};
  };

  const readDocument = async bytes =>
    Promise.all(
      parseXliff(bytes).map(file =>
        readTranslation(file).catch(describeFailure),
      ),
    );

  // One document at a time, so that the job holds a single parsed tree.
  const results = [];
  for (const upload of uploads) {
    const documents = await unpackUpload(upload).catch(error => {
      results.push({fileName: upload.originalname, ...describeFailure(error)});
      return [];
    });
    for (const [fileName, bytes] of documents) {
      const translations = await readDocument(bytes).catch(error => [
        describeFailure(error),
      ]);
      results.push(
        ...translations.map(translation => ({fileName, ...translation})),
      );
    }
  }
  return results;
};
