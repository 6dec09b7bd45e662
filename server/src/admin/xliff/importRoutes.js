import intersection from 'lodash-es/intersection.js';
import {z} from 'zod';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {parseVersion} from '../content/contentValues.js';
import {saveContent} from '../content/saving/saveContent.js';
import {PageError} from '../errorPages.js';
import {formatLanguages} from '../formatters.js';
import {withUploadedFiles} from '../forms/withUploadedFile.js';
import {runJob} from '../jobs/runJob.js';
import {redirectWithToast, sendView} from '../rendering.js';
import {buildReport} from './buildReport.js';
import {MAX_FILE_COUNT, MAX_UPLOAD_MEGABYTES} from './limits.js';

const parseRevision = (value, item) => {
  const {data} = z.coerce
    .number()
    .int()
    .min(1)
    .max(item.revision)
    .safeParse(value);
  if (!data) {
    throw new PageError(400);
  }
  return data;
};

/** The report carries the text of each file, so nothing is stored until it is submitted. */
const parseReportForm = (contentType, body, item) => {
  const langs = intersection(LANGUAGE_CODES, [body.lang].flat());
  if (langs.length === 0) {
    throw new PageError(400, 'Choose at least one language.');
  }
  const parseRow = lang => ({
    fields: parseVersion(contentType, body, lang).fields,
    isReady: body.state === 'ready' && !body[`${lang}.hasGaps`],
    sourceRevision: parseRevision(body[`${lang}.sourceRevision`], item),
  });
  return {
    versions: Object.fromEntries(langs.map(lang => [lang, parseRow(lang)])),
    baseRevision: parseRevision(body.revision, item),
    claimReview: body.claimReview,
  };
};

export const addImportRoutes = (router, {path, contentType, dependencies}) => {
  const readUploads = (request, item) =>
    withUploadedFiles(
      dependencies,
      {
        request,
        maxMegabytes: MAX_UPLOAD_MEGABYTES,
        maxFileCount: MAX_FILE_COUNT,
      },
      (uploads, signal) =>
        runJob({
          name: 'readXliffUploads',
          options: {
            databaseUrl: dependencies.config.databaseUrl,
            uploads,
            itemId: item.id,
            versionFields: contentType.versionFields,
          },
          signal,
        }),
    );

  router.get(`${path}/import`, (request, response) =>
    sendView(response, 'xliff/import', {MAX_UPLOAD_MEGABYTES}),
  );

  router.post(`${path}/import`, async (request, response) => {
    const {item, editor} = response.locals;
    const results = await readUploads(request, item);
    const rows = await buildReport(dependencies, {
      contentType,
      item,
      editor,
      results,
    });
    sendView(response, 'xliff/report', {rows});
  });

  router.post(`${path}/save`, async ({body = {}}, response) => {
    const {item, itemUrl, editor} = response.locals;
    const values = parseReportForm(contentType, body, item);
    const {isSaved, conflicts, errors, claims, claimDigest} = await saveContent(
      dependencies,
      {
        contentType,
        id: item.id,
        editor,
        intent: 'import',
        ...values,
      },
    );
    if (isSaved) {
      const toast = `Imported ${formatLanguages(Object.keys(values.versions))}`;
      return redirectWithToast(response, itemUrl, toast);
    }
    if (conflicts.length > 0) {
      const [{unit, savedBy}] = conflicts;
      throw new PageError(
        409,
        `Nothing was imported: ${savedBy} has just changed ${formatLanguages([unit])}. Choose the files again for a new report.`,
      );
    }
    const [error] = Object.values(errors);
    if (error) {
      throw new PageError(422, `Nothing was imported. ${error}`);
    }
    return sendView(response.status(428), 'content/saveConfirmation', {
      title: item.title,
      claims,
      claimDigest,
    });
  });
};
