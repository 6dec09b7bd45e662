import {Router} from 'express';
import {listNotifications} from '../../resources/notifications/repository.js';
import {createFilterSchema, loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';

const section = SECTIONS.notification;

const filterFields = {
  state: createFilterSchema(['sent', 'planned', 'withdrawn']),
};

export const createNotificationRouter = ({pool, clock}) =>
  Router().get(section.path, async (request, response) => {
    const list = await loadListPage(request, {filterFields}, filter =>
      listNotifications(pool, {...filter, now: clock.now()}),
    );
    sendPage(response, 'notifications', {section, list});
  });
