import {Router} from 'express';
import {z} from 'zod';
import {MEMBER_ID_PATTERN} from '../../apiSpec.js';
import {
  deleteProfile,
  listProfiles,
} from '../../resources/profiles/editingRepository.js';
import {COLUMNS} from '../../resources/profiles/import/columns.js';
import {InvalidImportError} from '../../resources/profiles/import/InvalidImportError.js';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_PROBLEM_COUNT,
} from '../../resources/profiles/import/limits.js';
import {findProfile} from '../../resources/profiles/repository.js';
import {PageError} from '../errorPages.js';
import {formatCount, formatNumber} from '../formatters.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {parseForm} from '../forms/formValues.js';
import {withUploadedFile} from '../forms/withUploadedFile.js';
import {runJob} from '../jobs/runJob.js';
import {loadListPage} from '../listPage.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';

// Excel keeps a file in UTF-8 only if it starts with a byte order mark.
const TEMPLATE = `\uFEFF${COLUMNS.map(({name}) => name).join(',')}\r\n`;

const section = SECTIONS.member;

const parseImportForm = request =>
  parseForm(z.object({businessDomain: z.string()}), request.body);

const sendImportPage = (request, response, problems) =>
  sendPage(response, 'members/import', {
    section,
    form: parseImportForm(request),
    problems,
    MAX_IMPORT_MEGABYTES,
    MAX_PROBLEM_COUNT,
  });

const describeImport = ({memberCount, addedCount, updatedCount}) =>
  `Imported ${formatCount(memberCount, 'member')}: ${formatNumber(addedCount)} added, ` +
  `${formatNumber(updatedCount)} updated, ` +
  `${formatNumber(memberCount - addedCount - updatedCount)} unchanged`;

/** Imports the request's file. The import is rolled back if the browser disconnects. */
const importUpload = (dependencies, request) =>
  withUploadedFile(
    dependencies,
    {request, maxMegabytes: MAX_IMPORT_MEGABYTES},
    (file, signal) =>
      runJob({
        name: 'importMembers',
        options: {
          databaseUrl: dependencies.config.databaseUrl,
          filePath: file.path,
          ...parseImportForm(request).values,
        },
        signal,
      }),
  );

export const createMemberRouter = dependencies => {
  const {pool} = dependencies;
  const router = Router();

  router.get('/members', async (request, response) => {
    const list = await loadListPage(request, {}, filter =>
      listProfiles(pool, filter),
    );
    sendPage(response, 'members/list', {section, list});
  });

  router.get('/members/template.csv', (request, response) =>
    response.attachment('tilia-members.csv').send(TEMPLATE),
  );

  router.get('/members/import', (request, response) =>
    sendImportPage(request, response),
  );

  router.post('/members/import', async (request, response) => {
    try {
      const summary = await importUpload(dependencies, request);
      await redirectWithToast(response, section.url, describeImport(summary));
    } catch (error) {
      if (!(error instanceof InvalidImportError)) {
        throw error;
      }
      sendImportPage(request, response.status(422), error.problems);
    }
  });

  addDeletionRoutes(router, {
    section,
    view: 'members/delete',
    findRecord: id => MEMBER_ID_PATTERN.test(id) && findProfile(pool, id),
    deleteRecord: ({memberId}) => deleteProfile(pool, memberId),
  });

  return router;
};
