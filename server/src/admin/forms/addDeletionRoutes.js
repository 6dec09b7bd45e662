import {ID_PATTERN} from '../../apiSpec.js';
import {requireRecord} from '../errorPages.js';
import {resolveListUrl} from '../listPage.js';
import {redirectWithToast, sendView} from '../rendering.js';

/**
 * Adds the confirmation page and the deletion of a section's record. A record in
 * use is not deleted; `view` then gets the `usage` to show.
 *
 * @param {import('express').Router} router
 * @param {object} options
 * @param {object} options.section
 * @param {string} options.view
 * @param {RegExp} [options.idPattern]
 * @param {(id: string) => Promise<object | undefined>} options.findRecord
 * @param {(record: object) => Promise<import('../../resources/contentItems/usageRepository.js').Usage>} [options.findUsage]
 * @param {(record: object, editor: object) => Promise<unknown>} options.deleteRecord
 */
export const addDeletionRoutes = (
  router,
  {section, view, idPattern = ID_PATTERN, findRecord, findUsage, deleteRecord},
) => {
  const loadContext = async (request, record) => {
    const usage = await findUsage?.(record);
    return {
      section,
      record,
      usage,
      isInUse: usage?.totalCount > 0,
      actionUrl: request.baseUrl + request.path,
    };
  };

  router
    .route(`${section.path}/:id/delete`)
    .all((request, response, next) => {
      requireRecord(idPattern.test(request.params.id));
      next();
    })
    .get(async (request, response) => {
      const record = requireRecord(await findRecord(request.params.id));
      sendView(response, view, await loadContext(request, record));
    })
    .post(async (request, response) => {
      const returnToList = toast =>
        redirectWithToast(response, resolveListUrl(request, section), toast);
      const record = await findRecord(request.params.id);
      if (!record) {
        return returnToList(`The ${section.noun} was already removed`);
      }
      const context = await loadContext(request, record);
      if (context.isInUse) {
        return sendView(response.status(409), view, context);
      }
      await deleteRecord(record, response.locals.editor);
      return returnToList(`The ${section.noun} was removed`);
    });
};
