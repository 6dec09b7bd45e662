import {ID_PATTERN} from '../../apiSpec.js';
import {RevisionConflictError} from '../../db/errors.js';
import {requireRecord} from '../errorPages.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {hasErrors} from './formValues.js';
import {detectConflict} from './revision.js';

/**
 * How one kind of record is edited. `stored` is undefined for a new record.
 *
 * @typedef {object} RecordForm
 * @property {object} section
 * @property {string} view
 * @property {(id: string) => Promise<object | undefined>} findRecord
 * @property {(stored: object, request: object) => object} buildValues The initial values.
 * @property {(body: object, stored: object) => Promise<import('./formValues.js').Form>} parseBody
 * @property {(form: object, stored: object) => Promise<object>} loadViewContext
 * @property {(values: object, stored: object) => Promise<{url: string, toast: string}>} saveRecord
 */

/**
 * Adds the routes that show and save `recordForm`. A rejected form returns with
 * everything typed. Any `:id` of `router` must be a well-formed ID.
 *
 * @param {import('express').Router} router
 * @param {RecordForm} recordForm
 */
export const addEditingRoutes = (router, recordForm) => {
  const {section, view, findRecord} = recordForm;
  const paths = [`${section.path}/new`, `${section.path}/:id`];

  const sendForm = async (response, {form, stored, conflict}) =>
    sendPage(response, view, {
      section,
      form,
      stored,
      conflict,
      isInvalid: hasErrors(form.errors),
      ...(await recordForm.loadViewContext(form, stored)),
    });

  const showForm = async (request, response) => {
    const {id} = request.params;
    const stored = id && requireRecord(await findRecord(id));
    const values = recordForm.buildValues(stored, request);
    await sendForm(response, {form: {values, errors: {}}, stored});
  };

  const submitForm = async (request, response) => {
    const {id} = request.params;
    const stored = id && (await findRecord(id));
    const form = await recordForm.parseBody(request.body, stored);
    const conflict = id && detectConflict(form.values, stored);
    if (conflict || hasErrors(form.errors)) {
      response.status(conflict ? 409 : 422);
      return sendForm(response, {form, stored, conflict});
    }
    try {
      const {url, toast} = await recordForm.saveRecord(form.values, stored);
      return await redirectWithToast(response, url, toast);
    } catch (error) {
      // A colleague saved after `stored` was read. The second pass reports it.
      if (error instanceof RevisionConflictError) {
        return submitForm(request, response);
      }
      throw error;
    }
  };

  router.param('id', (request, response, next, id) => {
    requireRecord(ID_PATTERN.test(id));
    next();
  });
  router.get(paths, showForm);
  router.post(paths, submitForm);
};
