import {
  findLastEdits,
  findContentItem,
} from '../../resources/contentItems/repository.js';
import {hasRole} from '../access/roles.js';
import {hasErrors} from '../forms/formValues.js';
import {listTimeZoneOptions} from '../forms/localTime.js';
import {
  buildSharedValues,
  buildVersionValues,
  parseControls,
  parseSharedFields,
  parseVersions,
} from './contentValues.js';
import {buildLanguageTabs} from './languageTabs.js';
import {buildSaveToast} from './saving/buildSaveToast.js';
import {saveContent} from './saving/saveContent.js';
import pickBy from 'lodash-es/pickBy.js';

/**
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {import('./contentTypes.js').ContentType} contentType
 * @returns {import('../forms/addEditingRoutes.js').RecordForm}
 */
export const createContentForm = (dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;

  const buildSharedForm = (storedItem, timeZone = 'UTC') => ({
    values: buildSharedValues(contentType, storedItem?.shared ?? {timeZone}),
    errors: {},
  });

  return {
    section,
    view: `content/${contentType.name}/form`,

    findRecord: id =>
      findContentItem(pool, {contentType, id, now: clock.now()}),

    buildForm: ({query, session}, {stored}) => ({
      ...buildSharedForm(stored, session.timeZone),
      controls: parseControls({activeLang: query.lang}),
    }),

    // A translator's form has no shared fields, so none are read from it.
    parseBody: (body, {stored, editor}) => ({
      ...(hasRole(editor, 'editor')
        ? parseSharedFields(contentType, body, stored)
        : buildSharedForm(stored)),
      versions: parseVersions(contentType, body),
      controls: parseControls(body),
    }),

    loadViewContext: async (form, {stored, editor}) => {
      const {values, errors} = form;
      const versions = {...stored?.versions, ...form.versions};
      return {
        contentType,
        form: {values: {...values, ...buildVersionValues(versions)}, errors},
        timeZoneOptions: listTimeZoneOptions(values.timeZone),
        lastEdits: stored ? await findLastEdits(pool, stored.id) : {},
        ...buildLanguageTabs({form, versions, stored, editor}),
        ...(await contentType.loadReferences(pool, values)),
      };
    },

    saveRecord: async (form, {id, identity, editor}) => {
      const {controls} = form;
      const request = {
        contentType,
        id,
        editor,
        intent: controls.intent === 'saveDraft' ? 'save' : controls.intent,
        shared: form.shared,
        versions: form.versions,
        baseRevision: identity.revision,
        formId: identity.formId,
        resolutions: controls.resolutions,
        claimReview: controls.claimReview,
      };
      const result = await saveContent(
        dependencies,
        request,
        () => !hasErrors(form.errors),
      );
      if (result.isSaved) {
        return {
          url: `${section.url}/${id}?lang=${controls.activeLang ?? result.item.shared.originalLang}`,
          toast: buildSaveToast(result),
        };
      }
      return {
        errors: {...result.errors, ...pickBy(form.errors)},
        conflict: result.conflicts.length > 0 && {
          units: result.conflicts,
          intent: controls.intent,
        },
      };
    },
  };
};
