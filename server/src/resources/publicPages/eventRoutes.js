import {LANGUAGE_CODES} from '../../apiSpec.js';
import {findPublishedEvent} from '../events/repository.js';
import {formatSchedule} from './dates.js';
import {getVisitorLanguage} from './languages.js';
import {createPageSender} from './rendering.js';
import {
  buildPagePath,
  createSharedPageRouter,
  loadSharedPage,
} from './sharedPage.js';

const selectLanguage = request =>
  LANGUAGE_CODES.includes(request.query.lang)
    ? request.query.lang
    : getVisitorLanguage(request);

/** @param {import('../../createApp.js').RouterDependencies} dependencies */
export const createEventPageRouter = dependencies => {
  const {config, pool, clock} = dependencies;
  const sendPage = createPageSender(config);

  return createSharedPageRouter(async (request, response) => {
    const {id} = request.params;
    const lang = selectLanguage(request);
    const now = clock.now();
    const page = await loadSharedPage(dependencies, request, {
      content: await findPublishedEvent(pool, {id, lang, now}),
      buildPath: (version, member) =>
        buildPagePath(`/invitations/${id}`, {member, lang: version.lang}),
    });
    sendPage(response, 'event', {
      ...page,
      schedule: formatSchedule(page),
      hasEnded: (page.endsAt ?? page.startsAt) <= now,
    });
  });
};
