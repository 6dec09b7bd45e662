import {Router} from 'express';
import {findMediaUsage} from '../../resources/contentItems/usageRepository.js';
import {MAX_MEGABYTES_BY_KIND} from '../../resources/media/limits.js';
import {removeMedia} from '../../resources/media/mediaFiles.js';
import {findMediaByPaths, listMedia} from '../../resources/media/repository.js';
import {requireRecord} from '../errorPages.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {cleanText} from '../forms/formValues.js';
import {withUploadedFile} from '../forms/withUploadedFile.js';
import {runJob} from '../jobs/runJob.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage, sendView} from '../rendering.js';
import {SECTIONS} from '../sections.js';

const MAX_FILE_NAME_LENGTH = 255;

const section = SECTIONS.media;

const listOptions = {
  filterFields: {kind: createFilterSchema(['image', 'video'])},
  pageSize: 30,
};

// The ID of a library entry is its file name, so its page is at "/admin" + path.
export const createMediaLibraryRouter = dependencies => {
  const {pool} = dependencies;
  const router = Router();

  const loadList = request =>
    loadListPage(request, listOptions, filter => listMedia(pool, filter));

  const findRecord = async fileName => {
    const path = `/media/${cleanText(fileName)}`;
    return (await findMediaByPaths(pool, [path])).get(path);
  };

  const findUsage = ({path}) => findMediaUsage(pool, path);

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
    const media = await withUploadedFile(
      dependencies,
      {request, maxMegabytes: MAX_MEGABYTES_BY_KIND.video},
      ({path, originalname}) =>
        runJob(dependencies, {
          name: 'storeMedia',
          options: {
            sourcePath: path,
            originalName: cleanText(originalname).slice(
              0,
              MAX_FILE_NAME_LENGTH,
            ),
          },
        }),
    );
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
    findRecord,
    findUsage,
    deleteRecord: media => removeMedia(dependencies, media),
  });

  return router;
};
