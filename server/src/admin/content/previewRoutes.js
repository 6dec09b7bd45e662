import isEqual from 'lodash-es/isEqual.js';
import {z} from 'zod';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {
  findSnapshot,
  SHARED_UNIT,
} from '../../resources/contentItems/historyRepository.js';
import {findLastEdits} from '../../resources/contentItems/repository.js';
import {renderHighlights} from '../../text/diff.js';
import {analyzeMarkdown} from '../../text/markdown.js';
import {revisionSchema} from '../forms/formIdentity.js';
import {readFormValues} from '../forms/formValues.js';
import {parseLocalTime} from '../forms/localTime.js';
import {PRIMARY_LANGUAGE} from '../languages.js';
import {sendView} from '../rendering.js';
import {
  buildSharedValues,
  hasSharedFields,
  parseSharedFields,
  parseVersion,
} from './contentValues.js';

const languageSchema = z.enum(LANGUAGE_CODES).catch(PRIMARY_LANGUAGE);

const paneSchema = z.object({
  itemId: z.guid().catch(null),
  revision: revisionSchema,
  activeLang: languageSchema,
  sourceLang: languageSchema,
});

const parsePaneRequest = body =>
  paneSchema.parse(readFormValues(paneSchema, body));

const renderSourceField = ({name, format}, {fields, translatedFields}) => {
  const isMarkdown = format === 'markdown';
  const error = isMarkdown && analyzeMarkdown(fields[name]).error;
  return error
    ? renderHighlights(error, error)
    : renderHighlights(translatedFields[name], fields[name], {isMarkdown});
};

/**
 * Adds the routes that render a form's unsaved text beside its fields: as the
 * app shows it, and as the read-only source of a translation.
 */
export const addPreviewRoutes = (router, {pool, clock}, contentType) => {
  const {path} = contentType.section;

  const loadSharedValues = async body => {
    const {itemId, revision} = parsePaneRequest(body);
    const shared =
      !hasSharedFields(body) &&
      (await findSnapshot(pool, {itemId, unit: SHARED_UNIT, revision}));
    return shared
      ? buildSharedValues(contentType, shared)
      : parseSharedFields(contentType, body).values;
  };

  router.post(`${path}/preview`, async ({body = {}}, response) => {
    const {activeLang: lang} = parsePaneRequest(body);
    const values = {
      ...(await loadSharedValues(body)),
      ...parseVersion(contentType, body, lang).fields,
      lang,
    };
    const references = await contentType.loadReferences(pool, values);
    const date = parseLocalTime(values.publishAt, 'UTC') ?? clock.now();
    sendView(response, `content/${contentType.name}/preview`, {
      ...values,
      formattedDate: date.toLocaleDateString(lang === 'en' ? 'en-GB' : lang, {
        dateStyle: 'long',
        timeZone: 'UTC',
      }),
      ...contentType.buildPreview(values, references),
    });
  });

  router.post(`${path}/source`, async ({body = {}}, response) => {
    const {itemId, activeLang, sourceLang} = parsePaneRequest(body);
    const {fields} = parseVersion(contentType, body, sourceLang);
    const lastEdits = await findLastEdits(pool, itemId);
    const translatedSource =
      activeLang !== sourceLang &&
      (await findSnapshot(pool, {
        itemId,
        unit: sourceLang,
        revision: lastEdits[activeLang]?.sourceRevision,
      }));
    const translatedFields = translatedSource?.fields ?? fields;
    sendView(response, 'content/source', {
      lang: sourceLang,
      lastEdit: lastEdits[sourceLang],
      isOutdated: !isEqual(translatedFields, fields),
      sourceFields: contentType.versionFields
        .filter(({name}) => fields[name] || translatedFields[name])
        .map(field => ({
          ...field,
          html: renderSourceField(field, {fields, translatedFields}),
        })),
    });
  });
};
