import {
  findAnyContentItem,
  findContentItem,
  findLastEdits,
} from '../../resources/contentItems/repository.js';
import {listTimeZoneOptions} from '../forms/localTime.js';
import {
  buildSharedValues,
  buildVersionValues,
  hasSharedFields,
  parseControls,
  parseSharedFields,
  parseVersions,
} from './contentValues.js';
import {buildLanguageTabs} from './languageTabs.js';
import {submitContentForm} from './submitContentForm.js';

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

    isErased: async id =>
      contentType.isErasable &&
      !(await findAnyContentItem(pool, {contentType, id, now: clock.now()})),

    buildForm: ({query, session}, {stored}) => ({
      ...buildSharedForm(stored, session.timeZone),
      controls: parseControls({activeLang: query.lang}),
    }),

    parseBody: (body, {stored}) => ({
      ...(hasSharedFields(body)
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

    saveRecord: (form, context) =>
      submitContentForm(dependencies, form, {...context, contentType}),
  };
};
