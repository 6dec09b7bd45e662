import {Router} from 'express';
import {ID_PATTERN} from '../../apiSpec.js';
import {
  findPerson,
  listPeople,
} from '../../resources/editors/teamRepository.js';
import {requireRecord} from '../errorPages.js';
import {addDeletionRoutes} from '../forms/addDeletionRoutes.js';
import {hasErrors} from '../forms/formValues.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {
  describeLanguages,
  parseInvitationForm,
  parseRoleForm,
} from './roleForm.js';
import {
  changeRole,
  invitePerson,
  removePerson,
  renewLink,
} from './teamChanges.js';

const section = SECTIONS.team;

const sendForm = (response, {values, errors = {}, person}) =>
  sendPage(response.status(hasErrors(errors) ? 422 : 200), 'team/form', {
    section,
    person,
    form: {values, errors},
  });

export const createTeamRouter = ({config, pool, clock}) => {
  const router = Router();

  const findRecord = id => ID_PATTERN.test(id) && findPerson(pool, id);
  const loadPerson = async request =>
    requireRecord(await findRecord(request.params.id));
  const buildContext = editor => ({
    pool,
    actor: editor.email,
    now: clock.now(),
  });

  // Not a redirect, which would have to store the token in the session.
  const sendLink = (response, {person, token, expiresAt}) =>
    sendPage(response, 'team/link', {
      section,
      person,
      expiresAt,
      url: `${config.publicUrl}/admin/set-password?token=${token}`,
    });

  router.get('/team', async (request, response) => {
    const people = await listPeople(pool);
    sendPage(response, 'team/list', {section, people, describeLanguages});
  });

  router.get('/team/invite', (request, response) =>
    sendForm(response, {values: {role: 'translator', languages: []}}),
  );

  router.post('/team/invite', async (request, response) => {
    const {values, errors} = parseInvitationForm(request.body);
    if (hasErrors(errors)) {
      return sendForm(response, {values, errors});
    }
    const link = await invitePerson(
      buildContext(response.locals.editor),
      values,
    );
    if (!link) {
      errors.email = 'This person is already on the team.';
      return sendForm(response, {values, errors});
    }
    return sendLink(response, link);
  });

  router.get('/team/:id', async (request, response) => {
    const person = await loadPerson(request);
    sendForm(response, {person, values: person});
  });

  router.post('/team/:id', async (request, response) => {
    const {editor} = response.locals;
    const person = await loadPerson(request);
    const {values, errors} = parseRoleForm(request.body);
    if (hasErrors(errors)) {
      return sendForm(response, {person, values, errors});
    }
    await changeRole(buildContext(editor), person, values);
    const url = person.id === editor.id ? '/admin' : section.url;
    return redirectWithToast(response, url, 'Role saved');
  });

  router.post('/team/:id/link', async (request, response) => {
    const context = buildContext(response.locals.editor);
    sendLink(response, await renewLink(context, await loadPerson(request)));
  });

  addDeletionRoutes(router, {
    section,
    view: 'team/delete',
    findRecord,
    deleteRecord: (person, editor) =>
      removePerson(buildContext(editor), person),
  });

  return router;
};
