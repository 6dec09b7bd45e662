import isEmpty from 'lodash-es/isEmpty.js';
import {RevisionConflictError} from '../../../db/errors.js';
import {commitPlan} from './commitPlan.js';
import {planSave} from './planSave.js';

/**
 * Stores all of a request, or nothing if it has errors, conflicts or unreviewed
 * claims. Every route that changes content calls this. Returns the result of
 * planSave with `isSaved`.
 *
 * @param {import('../../../createApp.js').Dependencies} dependencies
 * @param {import('./planSave.js').SaveRequest} request
 * @param {(plan: object) => boolean} [acceptsPlan] A further condition of the caller's.
 */
export const saveContent = async (
  dependencies,
  request,
  acceptsPlan = () => true,
) => {
  const plan = await planSave(dependencies, request);
  const isAccepted =
    isEmpty(plan.errors) &&
    isEmpty(plan.conflicts) &&
    (isEmpty(plan.claims) || request.claimReview === plan.claimDigest) &&
    acceptsPlan(plan);
  if (!isAccepted) {
    return {...plan, isSaved: false};
  }
  try {
    await commitPlan(dependencies.pool, request, plan);
    return {...plan, isSaved: true};
  } catch (error) {
    if (error instanceof RevisionConflictError) {
      return saveContent(dependencies, request, acceptsPlan);
    }
    throw error;
  }
};
