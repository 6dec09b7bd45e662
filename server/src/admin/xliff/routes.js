import {Router} from 'express';
import {ID_PATTERN} from '../../apiSpec.js';
import {findContentItem} from '../../resources/contentItems/repository.js';
import {requireRecord} from '../errorPages.js';
import {addExportRoutes} from './exportRoutes.js';
import {addImportRoutes} from './importRoutes.js';

/**
 * @param {import('../../createApp.js').Dependencies} dependencies
 * @param {import('../content/contentTypes.js').ContentType} contentType
 */
export const createXliffRouter = (dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;
  const path = `${section.path}/:id/xliff`;
  const router = Router();

  router.use(path, async ({params: {id}}, response, next) => {
    requireRecord(ID_PATTERN.test(id));
    const item = requireRecord(
      await findContentItem(pool, {contentType, id, now: clock.now()}),
    );
    Object.assign(response.locals, {
      section,
      item,
      itemUrl: `${section.url}/${id}`,
    });
    next();
  });
  addExportRoutes(router, {path, contentType});
  addImportRoutes(router, {path, contentType, dependencies});
  return router;
};
