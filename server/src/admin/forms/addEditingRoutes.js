import {ID_PATTERN} from '../../apiSpec.js';
import {requireRecord} from '../errorPages.js';
import {redirectWithToast, sendPage, sendView} from '../rendering.js';
import {createFormIdentity, readFormIdentity} from './formIdentity.js';
import {hasErrors} from './formValues.js';

/**
 * @typedef {object} FormContext
 * @property {string} [id] The ID to save the record under.
 * @property {object} [stored] Undefined for a new record.
 * @property {import('./formIdentity.js').FormIdentity} identity
 * @property {object} editor
 */

/**
 * A save ends at `url` with `toast`, asks for a `confirmation`, or returns the form.
 *
 * @typedef {object} SaveOutcome
 * @property {string} [url]
 * @property {string} [toast]
 * @property {{view: string}} [confirmation] A dialog's template and its context.
 * @property {Record<string, string>} [errors] Replaces the form's errors.
 * @property {object} [conflict] What a concurrent editor has saved.
 */

/**
 * How one kind of record is edited.
 *
 * @typedef {object} RecordForm
 * @property {object} section
 * @property {string} view
 * @property {(id: string) => Promise<object | undefined>} findRecord
 * @property {(id: string) => Promise<boolean>} [isErased] Such a record's form is
 *   not offered for saving as new.
 * @property {(request: object, context: FormContext) => object} buildForm
 * @property {(body: object, context: FormContext) => object | Promise<object>} parseBody
 * @property {(form: object, context: FormContext) => Promise<object>} loadViewContext
 * @property {(form: object, context: FormContext) => Promise<SaveOutcome>} saveRecord
 *   Also gets a form that has errors, so that it can add its own.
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

  const sendForm = async (response, form, context) =>
    sendPage(response, view, {
      section,
      form,
      isInvalid: hasErrors(form.errors),
      ...context,
      ...(await recordForm.loadViewContext(form, context)),
    });

  const showForm = async (request, response) => {
    const {id} = request.params;
    const stored = id && requireRecord(await findRecord(id));
    const {editor} = response.locals;
    const context = {stored, identity: createFormIdentity(stored), editor};
    await sendForm(response, recordForm.buildForm(request, context), context);
  };

  const submitForm = async ({body = {}, params}, response) => {
    const identity = readFormIdentity(body);
    const id = params.id ?? identity.formId;
    const stored = await findRecord(id);
    const {editor} = response.locals;
    const context = {id, stored, identity, editor, isSubmitted: true};
    const form = await recordForm.parseBody(body, context);
    if (params.id && !stored) {
      if (await recordForm.isErased?.(id)) {
        return sendView(response.status(410), 'erasedRecord', {section});
      }
      return sendForm(response.status(409), form, {
        ...context,
        identity: createFormIdentity(),
        isDeleted: true,
      });
    }
    // The browser's backup of unsaved changes is shown, not saved.
    if (body.isBackup) {
      return sendForm(response, {...form, errors: {}}, context);
    }
    const outcome = await recordForm.saveRecord(form, context);
    const {url, toast, confirmation, errors = form.errors, conflict} = outcome;
    if (url) {
      return redirectWithToast(response, url, toast);
    }
    if (confirmation) {
      return sendView(response.status(428), confirmation.view, confirmation);
    }
    response.status(conflict ? 409 : 422);
    return sendForm(response, {...form, errors}, {...context, conflict});
  };

  router.param('id', (request, response, next, id) => {
    requireRecord(ID_PATTERN.test(id));
    next();
  });
  router.get(paths, showForm);
  router.post(paths, submitForm);
};
