import pickBy from 'lodash-es/pickBy.js';
import {hasErrors} from '../forms/formValues.js';
import {compareUnits} from './compareUnits.js';
import {
  buildConfirmation,
  describePublication,
} from './saving/buildConfirmation.js';
import {buildSaveToast} from './saving/buildSaveToast.js';
import {saveContent} from './saving/saveContent.js';

const isPublishing = ({item, storedItem}) => item.state !== storedItem.state;

// "Notify readers" was ticked on an item that is already published.
const isNotifying = ({item, storedItem}) =>
  storedItem.state === 'published' &&
  storedItem.notificationState !== 'sent' &&
  item.shared.notifyReaders &&
  !storedItem.shared.notifyReaders;

// The item was published after the form was opened, so Save draft would reach readers.
const isNoLongerDraft = (intent, {storedItem}) =>
  intent === 'saveDraft' && storedItem.state !== 'draft';

const needsConfirmation = (intent, plan) =>
  isPublishing(plan) || isNotifying(plan) || isNoLongerDraft(intent, plan);

const describeConflicts = (pool, contentType, conflicts) =>
  Promise.all(
    conflicts.map(async conflict => ({
      ...conflict,
      rows: await compareUnits(pool, {
        contentType,
        unit: conflict.unit,
        before: conflict.storedContent,
        after: conflict.requestedContent,
      }),
    })),
  );

/**
 * @param {import('../forms/addEditingRoutes.js').FormContext & {contentType: object}} context
 * @returns {Promise<import('../forms/addEditingRoutes.js').SaveOutcome>}
 */
export const submitContentForm = async (dependencies, form, context) => {
  const {pool} = dependencies;
  const {contentType, id, identity, editor} = context;
  const {intent, activeLang, isConfirmed, claimReview, resolutions} =
    form.controls;
  const request = {
    contentType,
    id,
    editor,
    intent: intent === 'saveDraft' ? 'save' : intent,
    shared: form.shared,
    versions: form.versions,
    baseRevision: identity.revision,
    formId: identity.formId,
    resolutions,
    claimReview,
  };
  const result = await saveContent(
    dependencies,
    request,
    plan =>
      !hasErrors(form.errors) &&
      (isConfirmed || !needsConfirmation(intent, plan)),
  );

  if (result.isSaved) {
    const lang = activeLang ?? result.item.shared.originalLang;
    const url = `${contentType.section.url}/${id}?lang=${lang}`;
    return {url, toast: buildSaveToast(result)};
  }
  const errors = {...result.errors, ...pickBy(form.errors)};
  if (hasErrors(errors)) {
    return {errors};
  }
  if (result.conflicts.length > 0) {
    const units = await describeConflicts(pool, contentType, result.conflicts);
    return {conflict: {units, intent}};
  }
  return {
    confirmation: {
      ...buildConfirmation(contentType, result),
      hasEditButtons: true,
      isNoLongerDraft: isNoLongerDraft(intent, result),
      isPublishing: isPublishing(result),
      publication:
        (isPublishing(result) || isNotifying(result)) &&
        (await describePublication(pool, contentType, result)),
    },
  };
};
