import {Router} from 'express';
import {listActivity, listActors} from '../../resources/activity/repository.js';
import {getContentType} from '../content/contentTypes.js';
import {getRetentionStart} from '../content/deletedItems.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';

const section = SECTIONS.activity;

const ACTIONS_BY_FILTER = {
  published: ['published', 'scheduled', 'unpublished'],
  edited: ['created', 'edited', 'restored'],
  deleted: ['deleted', 'erased', 'kept'],
  imported: ['imported'],
  invited: ['invited'],
};

export const createActivityRouter = ({pool, clock}) =>
  Router().get(section.path, async (request, response) => {
    const actors = await listActors(pool);
    const filterFields = {
      action: createFilterSchema(Object.keys(ACTIONS_BY_FILTER)),
      actor: createFilterSchema(actors),
    };
    const list = await loadListPage(request, {filterFields}, filter =>
      listActivity(pool, {
        ...filter,
        actions: ACTIONS_BY_FILTER[filter.action],
      }),
    );
    sendPage(response, 'activity', {
      section,
      list,
      actors,
      getContentType,
      retentionStart: getRetentionStart(clock.now()),
    });
  });
