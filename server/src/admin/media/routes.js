import {Router} from 'express';
import {recordActivity} from '../../resources/activity/repository.js';
import {findMediaUsage} from '../../resources/contentItems/usageRepository.js';
import {removeMedia} from '../../resources/media/removeMedia.js';
import {findMediaByPaths, listMedia} from '../../resources/media/repository.js';
import {requireRecord} from '../errorPages.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {normalizeInputText} from '../forms/formValues.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage, sendView} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {storeUpload} from './storeUpload.js';

const section = SECTIONS.media;

const FILE_NAME_PATTERN = /^[0-9a-f]+\.\w+$/;

const listOptions = {
  filterFields: {kind: createFilterSchema(['image', 'video'])},
  pageSize: 30,
};

// The ID of a library entry is its file name, so its page is at "/admin" + path.
export const createMediaLibraryRouter = dependencies => {
  const {pool, clock} = dependencies;
  const router = Router();

  const loadList = request =>
    loadListPage(request, listOptions, filter => listMedia(pool, filter));

  const findRecord = async fileName => {
    const path = `/media/${normalizeInputText(fileName)}`;
    return (await findMediaByPaths(pool, [path])).get(path);
  };

  const findUsage = ({path}) => findMediaUsage(pool, path);

  const recordChange = (action, media, editor) =>
    recordActivity(pool, {
      actor: editor.email,
      action,
      subject: 'Media',
      title: media.originalName,
      detail: media.path,
      now: clock.now(),
    });

  router.get('/media', async (request, response) =>
    sendPage(response, 'media/list', {section, list: await loadList(request)}),
  );

  router.get('/media/picker', async (request, response) =>
    sendView(response, 'media/picker', {
      section,
      list: await loadList(request),
    }),
  );

  router.post('/media', async (request, response) => {
    const media = await storeUpload(dependencies, request);
    await recordChange('created', media, response.locals.editor);
    response.status(201).json(media);
  });

  router.get('/media/:id', async (request, response) => {
    const media = requireRecord(await findRecord(request.params.id));
    const usage = await findUsage(media);
    sendPage(response, 'media/details', {section, media, usage});
  });

  addDeletionRoutes(router, {
    section,
    view: 'media/delete',
    idPattern: FILE_NAME_PATTERN,
    findRecord,
    findUsage,
    deleteRecord: async (media, editor) => {
      await removeMedia(dependencies, media.path);
      await recordChange('deleted', media, editor);
    },
  });

  return router;
};
