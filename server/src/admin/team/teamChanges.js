// Each change is stored in one transaction with its entry in Activity.
import {withTransaction} from '../../db/withTransaction.js';
import {recordActivity} from '../../resources/activity/repository.js';
import {issuePasswordLink} from '../../resources/editors/passwordLinkRepository.js';
import {
  deletePerson,
  saveInvitation,
  updateRole,
} from '../../resources/editors/teamRepository.js';
import {describeRole} from './roleForm.js';

/** @typedef {{pool: import('pg').Pool, actor: string, now: Date}} ChangeContext */

const recordChange = (client, {actor, now}, {person, action, detail}) =>
  recordActivity(client, {
    actor,
    action,
    subject: 'Team',
    title: person.email,
    detail,
    now,
  });

/**
 * Returns the invitation's link, or undefined when `email` is already on the team.
 *
 * @param {ChangeContext} context
 */
export const invitePerson = (context, values) =>
  withTransaction(context.pool, async client => {
    const {now} = context;
    const person = await saveInvitation(client, {...values, now});
    if (!person) {
      return undefined;
    }
    const detail = describeRole(person);
    await recordChange(client, context, {person, action: 'invited', detail});
    return {person, ...(await issuePasswordLink(client, {id: person.id, now}))};
  });

export const renewLink = (context, person) =>
  withTransaction(context.pool, async client => {
    const {now} = context;
    const detail = `New ${person.isPending ? 'invitation' : 'password'} link`;
    await recordChange(client, context, {person, action: 'edited', detail});
    return {person, ...(await issuePasswordLink(client, {id: person.id, now}))};
  });

export const changeRole = (context, person, values) =>
  withTransaction(context.pool, async client => {
    await updateRole(client, {...values, id: person.id});
    const detail = `${describeRole(person)} to ${describeRole(values)}`;
    await recordChange(client, context, {person, action: 'edited', detail});
  });

export const removePerson = (context, person) =>
  withTransaction(context.pool, async client => {
    await deletePerson(client, person.id);
    const detail = 'Removed from the team';
    await recordChange(client, context, {person, action: 'deleted', detail});
  });
