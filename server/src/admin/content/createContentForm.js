import {parseForm} from '../forms/formValues.js';
import {listTimeZoneOptions} from '../forms/localTime.js';
import {
  buildPublicationFields,
  buildPublicationValues,
  checkPublicationTime,
  describeSave,
  isSavedAsDraft,
} from './publication.js';
import {
  buildLanguageTabs,
  flattenVersions,
  parseVersions,
  resolveActiveLanguage,
} from './versions.js';

/** Reads the shared fields, and the languages as `values.versions`. */
export const parseContentFields = (contentType, body, storedItem) => {
  const {values, errors} = parseForm(contentType.schema, body);
  const activeLang = resolveActiveLanguage(values.activeLang);
  const versionSchema = isSavedAsDraft(values, storedItem)
    ? contentType.versionSchema
    : contentType.publishedVersionSchema;
  const {versions, errors: versionErrors} = versionSchema
    ? parseVersions(versionSchema, {body, activeLang})
    : {versions: []};
  return {
    values: {...values, activeLang, versions},
    errors: {...errors, ...versionErrors},
  };
};

/**
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {import('./contentTypes.js').ContentType} contentType
 * @returns {import('../forms/addEditingRoutes.js').RecordForm}
 */
export const createContentForm = ({pool, clock}, contentType) => ({
  section: contentType.section,
  view: `content/${contentType.name}/form`,

  findRecord: id => contentType.findItem(pool, {id, now: clock.now()}),

  buildValues: (storedItem, {query, session}) => {
    const newItem = {timeZone: session.timeZone, notifyReaders: false};
    const versions = storedItem?.versions ?? [];
    return {
      ...buildPublicationValues(storedItem ?? newItem),
      ...contentType.buildValues(storedItem),
      versions,
      activeLang: resolveActiveLanguage(query.lang, versions),
    };
  },

  parseBody: async (body, storedItem) => {
    const {values, errors} = parseContentFields(contentType, body, storedItem);
    const references = await contentType.loadReferences(pool, values);
    return {
      values,
      errors: {
        publishAt: checkPublicationTime(values, {storedItem, now: clock.now()}),
        ...contentType.checkReferences(values, references),
        ...errors,
      },
    };
  },

  loadViewContext: async ({values, errors}) => ({
    form: {values: {...values, ...flattenVersions(values.versions)}, errors},
    canNotify: contentType.canNotify,
    timeZoneOptions: listTimeZoneOptions(values.timeZone),
    ...(contentType.versionSchema && buildLanguageTabs({values, errors})),
    ...(await contentType.loadReferences(pool, values)),
  }),

  saveRecord: async (values, storedItem) => {
    const {canNotify, section, versionSchema} = contentType;
    const now = clock.now();
    const item = {
      ...buildPublicationFields(values, {storedItem, canNotify, now}),
      ...contentType.buildItemFields(values),
      versions: values.versions,
    };
    const {id} = await contentType.saveItem(pool, item, now);
    const query = versionSchema ? `?lang=${values.activeLang}` : '';
    return {
      url: `${section.url}/${id}${query}`,
      toast: describeSave(item, {storedItem, now}),
    };
  },
});
