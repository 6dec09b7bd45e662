import isEqual from 'lodash-es/isEqual.js';
import omitBy from 'lodash-es/omitBy.js';
import sortBy from 'lodash-es/sortBy.js';
import {findSnapshot} from '../../resources/contentItems/historyRepository.js';
import {findAnyContentItem} from '../../resources/contentItems/repository.js';
import {canEditLanguage} from '../access/roles.js';
import {analyzeVersion} from '../content/saving/analyzeVersion.js';
import {normalizeFields} from '../content/versions.js';
import {LANGUAGES} from '../languages.js';

/** Returns why the language of a readable file cannot be imported. */
const checkLanguage = ({lang}, {item, editor, results}) => {
  const {name} = LANGUAGES[lang];
  if (lang === item.shared.originalLang) {
    return `${name} is the original, which an import does not replace.`;
  }
  if (!canEditLanguage(editor, lang)) {
    return `${name} is not one of your languages.`;
  }
  if (results.filter(result => result.lang === lang).length > 1) {
    return `There are several files for ${name}. Choose only one of them.`;
  }
  return undefined;
};

const describeOtherItem = async ({pool, clock}, id, {contentType}) => {
  const otherItem = await findAnyContentItem(pool, {
    contentType,
    id,
    now: clock.now(),
  });
  return otherItem && `It belongs to another item, “${otherItem.title}”.`;
};

/** Says what the import would do to the stored translation, and whether that is safe. */
const compareWithStored = async (pool, result, {item}) => {
  const {lang, fields, gaps, exportedRevision, sourceRevision} = result;
  const {originalLang} = item.shared;
  const {name} = LANGUAGES[lang];
  const storedVersion = item.versions[lang];
  const isReplacement = storedVersion && !isEqual(storedVersion.fields, fields);
  const versionAtExport = await findSnapshot(pool, {
    itemId: item.id,
    unit: lang,
    revision: exportedRevision,
  });
  const losesEdit =
    isReplacement && !isEqual(versionAtExport?.fields, storedVersion.fields);

  const consequences = [
    sourceRevision !== item.versions[originalLang].sourceRevision &&
      `The ${LANGUAGES[originalLang].name} text changed after the export, so ${name} will be marked Outdated.`,
    losesEdit && `The ${name} text was changed here after the export.`,
    isReplacement &&
      `It replaces the current ${name} text, which stays in History.`,
  ];
  return {
    consequences: consequences.filter(Boolean),
    isSelected: !losesEdit && !(isReplacement && gaps.length > 0),
  };
};

/** Returns the stored fields of `lang` that translate nothing, such as a topic of its own. */
const findOwnFields = async (pool, item, lang) => {
  const {fields, sourceRevision} = item.versions[lang] ?? {};
  const source = await findSnapshot(pool, {
    itemId: item.id,
    unit: item.shared.originalLang,
    revision: sourceRevision,
  });
  return omitBy(fields, (text, name) => source?.fields[name]);
};

const buildRow = async (dependencies, result, context) => {
  const {fileName, lang, otherItemId} = result;
  const {contentType, item} = context;
  const error =
    (otherItemId &&
      (await describeOtherItem(dependencies, otherItemId, context))) ??
    result.error ??
    checkLanguage(result, context);
  if (error) {
    return {fileName, lang, error};
  }

  // A field that the original leaves empty was not exported.
  const fields = normalizeFields(contentType, {
    ...(await findOwnFields(dependencies.pool, item, lang)),
    ...result.fields,
  });
  const {errors} = await analyzeVersion(dependencies.pool, contentType, fields);
  const invalidField = contentType.versionFields.find(({name}) => errors[name]);
  if (invalidField) {
    return {
      fileName,
      lang,
      error: `${invalidField.label}: ${errors[invalidField.name]}`,
    };
  }
  const row = {...result, fields};
  return {
    ...row,
    ...(await compareWithStored(dependencies.pool, row, context)),
  };
};

/**
 * Checks what the files gave against the stored item, without writing. Rows
 * with an `error` or `gaps` come first. A row that would replace newer or more
 * complete text is not `isSelected`.
 *
 * @param {import('./readUploads.js').FileResult[]} context.results
 */
export const buildReport = async (dependencies, context) => {
  const rows = [];
  // One file at a time, so that other requests are served between its queries.
  for (const result of context.results) {
    rows.push(await buildRow(dependencies, result, context));
  }
  return sortBy(rows, [
    row => !row.error,
    row => !row.gaps?.length,
    row => LANGUAGES[row.lang]?.name,
  ]);
};
