import {Router} from 'express';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {listContentItems} from '../../resources/contentItems/listRepository.js';
import {hasRole, listEditableLanguages} from '../access/roles.js';
import {addEditingRoutes} from '../forms/addEditingRoutes.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {createContentForm} from './createContentForm.js';
import {addHistoryRoutes} from './historyRoutes.js';
import {addPreviewRoutes} from './previewRoutes.js';
import {groupLanguagesByState} from './versions.js';
import {addWithdrawalRoutes} from './withdrawalRoutes.js';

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

  addPreviewRoutes(router, dependencies, contentType);
  addEditingRoutes(router, createContentForm(dependencies, contentType));
  addHistoryRoutes(router, dependencies, contentType);
  addWithdrawalRoutes(router, dependencies, contentType);
  return router;
};
