import {MEMBER_ID_PATTERN} from '../../apiSpec.js';
import {findProfile} from '../profiles/repository.js';

/**
 * Finds the profile that the `member` parameter names. An unknown, malformed or
 * rate-limited ID gives undefined, so that the page opens without a member.
 */
export const findSharingMember = async (
  {pool, limitProfileLookups},
  request,
) => {
  const memberId = String(request.query.member ?? '');
  if (!MEMBER_ID_PATTERN.test(memberId)) {
    return undefined;
  }
  const limitError = await new Promise(next =>
    limitProfileLookups(request, request.res, next),
  );
  return limitError ? undefined : findProfile(pool, memberId);
};
