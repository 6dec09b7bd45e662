// The form holds every language at once. A version's fields are named with its
// language in front: "de.title".
import mapKeys from 'lodash-es/mapKeys.js';
import mapValues from 'lodash-es/mapValues.js';
import {z} from 'zod';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {parseForm, readFormValues} from '../forms/formValues.js';
import {
  checkLocalTime,
  formatLocalTime,
  isTimeZone,
  parseLocalTime,
} from '../forms/localTime.js';
import {PRIMARY_LANGUAGE} from '../languages.js';
import {normalizeFields} from './versions.js';

const publicationSchema = z.object({
  originalLang: z.enum(LANGUAGE_CODES, 'Choose the original language.'),
  publishAt: z.string(),
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone.'),
  notifyReaders: z.string(),
});

export const buildSharedValues = (contentType, shared) => ({
  originalLang: shared.originalLang ?? PRIMARY_LANGUAGE,
  publishAt: formatLocalTime(shared.publishAt, shared.timeZone),
  timeZone: shared.timeZone,
  notifyReaders: shared.notifyReaders,
  ...contentType.buildValues(shared),
});

// An item can have been published in the hour that a clock change repeats.
const parsePublishAt = ({publishAt, timeZone}, storedItem) =>
  storedItem?.state === 'published' &&
  publishAt ===
    formatLocalTime(storedItem.publishedAt, storedItem.shared.timeZone)
    ? {value: storedItem.shared.publishAt}
    : {
        value: parseLocalTime(publishAt, timeZone)?.toISOString() ?? null,
        error: checkLocalTime(publishAt, timeZone),
      };

/** A translator's form has none, also when the role has changed since it was opened. */
export const hasSharedFields = body => 'timeZone' in body;

/** Returns the form's `values` and `errors`, and the `shared` fields that they mean. */
export const parseSharedFields = (contentType, body, storedItem) => {
  const publication = parseForm(publicationSchema, {
    originalLang: storedItem?.shared.originalLang ?? PRIMARY_LANGUAGE,
    ...body,
  });
  const typeForm = parseForm(contentType.schema, body);
  const values = {...typeForm.values, ...publication.values};
  if (publication.errors.originalLang) {
    values.originalLang = PRIMARY_LANGUAGE;
  }
  const publishAt = parsePublishAt(values, storedItem);
  return {
    values,
    errors: {
      publishAt: publishAt.error,
      ...typeForm.errors,
      ...publication.errors,
    },
    shared: {
      originalLang: values.originalLang,
      audience: null,
      publishAt: publishAt.value,
      timeZone: values.timeZone,
      notifyReaders: contentType.canNotify && values.notifyReaders !== '',
      ...contentType.buildSharedFields(values),
    },
  };
};

export const buildVersionValues = versions =>
  Object.assign(
    {},
    ...Object.entries(versions).map(([lang, {fields, isReady, isUpToDate}]) =>
      mapKeys(
        {...fields, isReady, isUpToDate},
        (value, name) => `${lang}.${name}`,
      ),
    ),
  );

/** @returns {import('./saving/planSave.js').RequestedVersion} */
export const parseVersion = (contentType, body, lang) => {
  const schema = z.object({
    ...mapValues(normalizeFields(contentType), () => z.string()),
    isReady: z.string(),
    isUpToDate: z.string(),
  });
  const {isReady, isUpToDate, ...fields} = readFormValues(
    schema,
    mapValues(schema.shape, (fieldSchema, name) => body[`${lang}.${name}`]),
  );
  return {fields, isReady: isReady !== 'false', isUpToDate: isUpToDate !== ''};
};

/** Reads the languages that `body` has any field of. */
export const parseVersions = (contentType, body) =>
  Object.fromEntries(
    LANGUAGE_CODES.filter(lang =>
      contentType.versionFields.some(({name}) => `${lang}.${name}` in body),
    ).map(lang => [lang, parseVersion(contentType, body, lang)]),
  );

const controlSchema = z.object({
  // The pressed button.
  intent: z.enum(['saveDraft', 'save', 'publish', 'publishNow']).catch('save'),
  activeLang: z.enum(LANGUAGE_CODES).catch(undefined),
  // The confirmation dialog adds these two.
  isConfirmed: z.string().transform(Boolean),
  claimReview: z.string(),
});

const RESOLUTION_PATTERN = /^resolution\.(?<unit>\w+)\.(?<revision>\d+)$/;

/** Reads the fields that steer a save. A conflict's choice is named "resolution.de.7". */
export const parseControls = body => ({
  ...controlSchema.parse(readFormValues(controlSchema, body)),
  resolutions: Object.entries(body).flatMap(([name, choice]) => {
    const {unit, revision} = RESOLUTION_PATTERN.exec(name)?.groups ?? {};
    return unit && ['mine', 'theirs'].includes(choice)
      ? {unit, revision: Number(revision), choice}
      : [];
  }),
});
