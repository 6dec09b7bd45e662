import {Router} from 'express';
import {MEMBER_ID_PATTERN} from '../../apiSpec.js';
import {recordActivity} from '../../resources/activity/repository.js';
import {
  deleteProfile,
  listProfiles,
  withProfileLock,
} from '../../resources/profiles/editingRepository.js';
import {findProfile} from '../../resources/profiles/repository.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {loadListPage} from '../listPage.js';
import {sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {createMemberImportRouter} from './importRoutes.js';

const section = SECTIONS.member;

// Search normalization covers the other spellings of an ID that Studio accepts.
const stripNumberSign = term => term.replace(/^#/, '');

export const createMemberRouter = dependencies => {
  const {pool, clock} = dependencies;
  const router = Router();

  const removeMember = ({memberId}, editor) =>
    withProfileLock(pool, async client => {
      await deleteProfile(client, memberId);
      await recordActivity(client, {
        actor: editor.email,
        action: 'deleted',
        subject: section.title,
        title: memberId,
        now: clock.now(),
      });
    });

  router.get('/members', async (request, response) => {
    const list = await loadListPage(request, {}, filter =>
      listProfiles(pool, {
        ...filter,
        searchTerms: filter.searchTerms.map(stripNumberSign),
      }),
    );
    sendPage(response, 'members/list', {section, list});
  });

  router.use(createMemberImportRouter(dependencies));
  addDeletionRoutes(router, {
    section,
    view: 'members/delete',
    idPattern: MEMBER_ID_PATTERN,
    findRecord: id => findProfile(pool, id),
    deleteRecord: removeMember,
  });

  return router;
};
