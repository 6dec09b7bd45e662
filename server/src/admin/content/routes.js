import {Router} from 'express';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {listContentItems} from '../../resources/contentItems/listRepository.js';
import {hasRole, listEditableLanguages} from '../access/roles.js';
import {requireRecord} from '../errorPages.js';
import {addEditingRoutes} from '../forms/addEditingRoutes.js';
import {parseLocalTime} from '../forms/localTime.js';
import {createFilterSchema, loadListPage, resolveListUrl} from '../listPage.js';
import {redirectWithToast, sendPage, sendView} from '../rendering.js';
import {
  parseControls,
  parseSharedFields,
  parseVersion,
} from './contentValues.js';
import {createContentForm} from './createContentForm.js';
import {saveContent} from './saving/saveContent.js';
import {groupLanguagesByState} from './versions.js';

const filterFields = {
  state: createFilterSchema([
    'published',
    'scheduled',
    'draft',
    'untranslated',
  ]),
  language: createFilterSchema(LANGUAGE_CODES),
};

/**
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {import('./contentTypes.js').ContentType} contentType
 */
export const createContentRouter = (dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;
  const contentForm = createContentForm(dependencies, contentType);
  const router = Router();

  router.get(section.path, async (request, response) => {
    const {editor} = response.locals;
    const list = await loadListPage(request, {filterFields}, filter =>
      listContentItems(pool, {
        contentType,
        filter: {
          ...filter,
          searchesPrivateText: hasRole(editor, 'editor'),
          translationLangs: listEditableLanguages(editor),
          now: clock.now(),
        },
      }),
    );
    sendPage(response, 'content/list', {
      section,
      contentType,
      list,
      groupLanguagesByState,
    });
  });

  router.post(`${section.path}/preview`, async ({body = {}}, response) => {
    const {activeLang: lang = 'en'} = parseControls(body);
    const values = {
      ...parseSharedFields(contentType, body).values,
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

  addEditingRoutes(router, contentForm);

  for (const [intent, toast] of [
    ['unpublish', 'Moved to drafts'],
    ['delete', `The ${section.noun} was removed`],
  ]) {
    router
      .route(`${section.path}/:id/${intent}`)
      .get(async (request, response) =>
        sendView(response, `content/${intent}`, {
          section,
          contentType,
          record: requireRecord(
            await contentForm.findRecord(request.params.id),
          ),
          actionUrl: request.baseUrl + request.path,
        }),
      )
      .post(async (request, response) => {
        const {id} = request.params;
        const {editor} = response.locals;
        await saveContent(dependencies, {contentType, id, editor, intent});
        const url = resolveListUrl(request, section);
        await redirectWithToast(response, url, toast);
      });
  }

  return router;
};
