import {Router} from 'express';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {
  deleteContentItem,
  unpublishContentItem,
} from '../../resources/contentItems/repository.js';
import {requireRecord} from '../errorPages.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {addEditingRoutes} from '../forms/addEditingRoutes.js';
import {parseLocalTime} from '../forms/localTime.js';
import {createFilterSchema, loadListPage, resolveListUrl} from '../listPage.js';
import {redirectWithToast, sendPage, sendView} from '../rendering.js';
import {createContentForm, parseContentFields} from './createContentForm.js';

const MISSING_PREFIX = 'missing-';

const filterFields = {
  state: createFilterSchema(['published', 'scheduled', 'draft']),
  language: createFilterSchema(
    LANGUAGE_CODES.flatMap(lang => [lang, MISSING_PREFIX + lang]),
  ),
};

const parseLanguageFilter = language =>
  language?.startsWith(MISSING_PREFIX)
    ? {missingLang: language.slice(MISSING_PREFIX.length)}
    : {lang: language};

/**
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {import('./contentTypes.js').ContentType} contentType
 */
export const createContentRouter = (dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;
  const contentForm = createContentForm(dependencies, contentType);
  const loadItem = async request =>
    requireRecord(await contentForm.findRecord(request.params.id));
  const router = Router();

  router.get(section.path, async (request, response) => {
    const list = await loadListPage(request, {filterFields}, filter =>
      contentType.listItems(pool, {
        ...filter,
        ...parseLanguageFilter(filter.language),
        now: clock.now(),
      }),
    );
    sendPage(response, 'content/list', {section, contentType, list});
  });

  router.post(`${section.path}/preview`, async (request, response) => {
    const {values} = parseContentFields(contentType, request.body);
    const references = await contentType.loadReferences(pool, values);
    const date = parseLocalTime(values.publishAt, 'UTC') ?? clock.now();
    sendView(response, `content/${contentType.name}/preview`, {
      ...values,
      // The browser sends the active language alone.
      ...values.versions[0],
      formattedDate: date.toLocaleDateString(
        values.activeLang === 'en' ? 'en-GB' : values.activeLang,
        {dateStyle: 'long', timeZone: 'UTC'},
      ),
      ...contentType.buildPreview(values, references),
    });
  });

  addEditingRoutes(router, contentForm);
  addDeletionRoutes(router, {
    section,
    view: 'content/delete',
    findRecord: contentForm.findRecord,
    deleteRecord: ({id}) => deleteContentItem(pool, id),
  });

  router
    .route(`${section.path}/:id/unpublish`)
    .get(async (request, response) =>
      sendView(response, 'content/unpublish', {
        section,
        record: await loadItem(request),
        actionUrl: request.baseUrl + request.path,
      }),
    )
    .post(async (request, response) => {
      const {id} = await loadItem(request);
      await unpublishContentItem(pool, {id, now: clock.now()});
      await redirectWithToast(
        response,
        resolveListUrl(request, section),
        'Moved to drafts',
      );
    });

  return router;
};
