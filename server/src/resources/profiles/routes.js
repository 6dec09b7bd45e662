import {Router} from 'express';
import {HttpError} from '../../HttpError.js';
import {findProfile} from './repository.js';

export const createProfileRouter = ({pool, limitProfileLookups}) => {
  const router = Router();

  router.get('/:memberId', limitProfileLookups, async (request, response) => {
    const profile = await findProfile(pool, request.params.memberId);
    if (!profile) {
      throw new HttpError(
        404,
        'profile_not_found',
        'No public profile has this memberId.',
      );
    }
    response.set('Cache-Control', 'no-store').json(profile);
  });

  return router;
};
