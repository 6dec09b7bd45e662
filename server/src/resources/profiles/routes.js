import {Router} from 'express';
import {HttpError} from '../../HttpError.js';
import {createRateLimiter} from '../../middleware/rateLimiter.js';
import {findProfile} from './repository.js';

export const createProfileRouter = ({config, pool}) => {
  const router = Router();
  // Member IDs are guessable, so a lower limit slows their enumeration.
  router.use(createRateLimiter(config.profileRateLimitPerMinute));

  router.get('/:memberId', async (request, response) => {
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
