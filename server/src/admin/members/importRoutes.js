import {Router} from 'express';
import {z} from 'zod';
import {COLUMNS} from '../../resources/profiles/import/columns.js';
import {InvalidImportError} from '../../resources/profiles/import/InvalidImportError.js';
import * as limits from '../../resources/profiles/import/limits.js';
import {RemovalLimitError} from '../../resources/profiles/import/RemovalLimitError.js';
import {describeSummary} from '../../resources/profiles/import/summary.js';
import {parseForm} from '../forms/formValues.js';
import {getUploadName, withUploadedFile} from '../forms/withUploadedFile.js';
import {runJob} from '../jobs/runJob.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';

// Excel keeps a file in UTF-8 only if it starts with a byte order mark.
const TEMPLATE = `\uFEFF${COLUMNS.map(({name}) => name).join(',')}\r\n`;

const section = SECTIONS.member;

const importSchema = z.object({
  businessDomain: z.string(),
  removesMissing: z.string(),
  isForced: z.string(),
});

const sendImportPage = (response, failure) =>
  sendPage(response, 'members/import', {
    section,
    form: parseForm(importSchema, response.req.body),
    ...limits,
    ...failure,
  });

/** Imports the request's file. The import is rolled back if the browser disconnects. */
const importUpload = ({config, clock}, request, editor) =>
  withUploadedFile(
    {config, clock},
    {request, maxMegabytes: limits.MAX_IMPORT_MEGABYTES},
    (file, signal) => {
      const {values} = parseForm(importSchema, request.body);
      const options = {
        databaseUrl: config.databaseUrl,
        filePath: file.path,
        fileName: getUploadName(file),
        businessDomain: values.businessDomain,
        removesMissing: Boolean(values.removesMissing),
        isForced: Boolean(values.isForced),
        actor: editor.email,
        now: clock.now(),
      };
      return runJob({name: 'importMembers', options, signal});
    },
  );

export const createMemberImportRouter = dependencies => {
  const router = Router();

  router.get('/members/template.csv', (request, response) =>
    response.attachment('tilia-members.csv').send(TEMPLATE),
  );

  router.get('/members/import', (request, response) =>
    sendImportPage(response),
  );

  router.post('/members/import', async (request, response) => {
    try {
      const summary = await importUpload(
        dependencies,
        request,
        response.locals.editor,
      );
      const toast = `Imported ${describeSummary(summary)}`;
      await redirectWithToast(response, section.url, toast);
    } catch (error) {
      if (error instanceof InvalidImportError) {
        sendImportPage(response.status(422), {problems: error.problems});
      } else if (error instanceof RemovalLimitError) {
        sendImportPage(response.status(422), {removalWarning: error.message});
      } else {
        throw error;
      }
    }
  });

  return router;
};
